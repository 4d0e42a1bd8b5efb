FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /output/ ./cmd/server ./cmd/glossary

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates ffmpeg \
    && rm -rf /var/lib/apt/lists/*
COPY --from=build /output/ /usr/local/bin/
USER 65534:65534
# This address needs TLS_CERT_FILE and TLS_KEY_FILE, TRUSTED_PROXIES, or ALLOW_PLAINTEXT.
ENV LISTEN_ADDRESS=:8080
EXPOSE 8080
CMD ["server"]
