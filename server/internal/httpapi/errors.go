package httpapi

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"mitthu/server/internal/transcription"
	"mitthu/server/internal/translation"
)

var statusByCode = map[ErrorCode]int{
	ErrorCodeInvalidRequest:           fiber.StatusBadRequest,
	ErrorCodeNotFound:                 fiber.StatusNotFound,
	ErrorCodeMethodNotAllowed:         fiber.StatusMethodNotAllowed,
	ErrorCodePayloadTooLarge:          fiber.StatusRequestEntityTooLarge,
	ErrorCodeUnsupportedMediaType:     fiber.StatusUnsupportedMediaType,
	ErrorCodeTextTooLong:              fiber.StatusUnprocessableEntity,
	ErrorCodeUnsupportedLanguage:      fiber.StatusUnprocessableEntity,
	ErrorCodeInvalidAudio:             fiber.StatusUnprocessableEntity,
	ErrorCodeAudioTooLong:             fiber.StatusUnprocessableEntity,
	ErrorCodeRateLimited:              fiber.StatusTooManyRequests,
	ErrorCodeInternalError:            fiber.StatusInternalServerError,
	ErrorCodeModelUnavailable:         fiber.StatusServiceUnavailable,
	ErrorCodeTranscriberNotConfigured: fiber.StatusServiceUnavailable,
}

var codeByServiceError = map[error]ErrorCode{
	translation.ErrEmptyText:           ErrorCodeInvalidRequest,
	translation.ErrTextTooLong:         ErrorCodeTextTooLong,
	translation.ErrUnsupportedLanguage: ErrorCodeUnsupportedLanguage,
	translation.ErrModelUnavailable:    ErrorCodeModelUnavailable,
	transcription.ErrNotConfigured:     ErrorCodeTranscriberNotConfigured,
	transcription.ErrInvalidAudio:      ErrorCodeInvalidAudio,
	transcription.ErrAudioTooLarge:     ErrorCodePayloadTooLarge,
	transcription.ErrAudioTooLong:      ErrorCodeAudioTooLong,
	transcription.ErrModelUnavailable:  ErrorCodeModelUnavailable,
}

// Error lets handlers and middleware return an ErrorResponse.
func (e ErrorResponse) Error() string { return e.Message }

// newError builds a response. Its arguments must not come from the request.
func newError(code ErrorCode, format string, arguments ...any) ErrorResponse {
	return ErrorResponse{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// newErrorHandler returns the handler that sends and logs every failed request.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		response := convertError(err)
		status := statusByCode[response.Code]
		c.Status(status)

		code := slog.String("code", string(response.Code))
		if status >= fiber.StatusInternalServerError {
			logRequest(c, logger, slog.LevelError, code, slog.Any("cause", err))
		} else {
			logRequest(c, logger, slog.LevelInfo, code)
		}
		return c.JSON(response)
	}
}

func convertError(err error) ErrorResponse {
	if response, ok := errors.AsType[ErrorResponse](err); ok {
		return response
	}
	for serviceError, code := range codeByServiceError {
		if errors.Is(err, serviceError) {
			return ErrorResponse{Code: code, Message: serviceError.Error()}
		}
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return convertFiberStatus(fiberError.Code)
	}
	return newError(ErrorCodeInternalError, "the server failed to process the request")
}

// convertFiberStatus takes only the status, because a fiber.Error's message can quote the request.
func convertFiberStatus(status int) ErrorResponse {
	switch status {
	case fiber.StatusNotFound:
		return newError(ErrorCodeNotFound, "no route has this path")
	case fiber.StatusMethodNotAllowed:
		return newError(ErrorCodeMethodNotAllowed, "the route does not accept this method")
	case fiber.StatusRequestEntityTooLarge:
		return newError(ErrorCodePayloadTooLarge, "the body is too large")
	default:
		return newError(ErrorCodeInvalidRequest, "the request is malformed or incomplete, or a field has the wrong type")
	}
}
