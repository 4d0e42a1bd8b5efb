package builtin

import (
	"mitthu/server/internal/decoder"
	"mitthu/server/internal/indic"
)

// Hypothesis is a translation with the terms of its score, for weight tuning.
type Hypothesis struct {
	Text     string
	Features Vector
	// FixedScore is the part of the score that has no tunable weight.
	FixedScore float32
}

func (hypothesis Hypothesis) concatenate(next Hypothesis) Hypothesis {
	hypothesis.Text += next.Text
	hypothesis.Features.AddScaled(&next.Features, 1)
	hypothesis.FixedScore += next.FixedScore
	return hypothesis
}

// ListHypotheses translates text with weights. The first result is the best translation, and the
// others differ from it in one sentence, of which each has up to countPerSentence translations.
func (translator *Translator) ListHypotheses(text string, from indic.Language, weights *Vector, countPerSentence int) []Hypothesis {
	direction := *translator.directions[from]
	direction.weights = weights
	hypotheses := []Hypothesis{{}}
	for _, tokens := range splitText(text, from) {
		continuations := direction.translateSentence(tokens, nil, countPerSentence)
		bestPrefix := hypotheses[0]
		for index, prefix := range hypotheses {
			hypotheses[index] = prefix.concatenate(continuations[0])
		}
		for _, continuation := range continuations[1:] {
			hypotheses = append(hypotheses, bestPrefix.concatenate(continuation))
		}
	}
	return hypotheses
}

func (lattice *lattice) makeHypothesis(path decoder.Path, text string) Hypothesis {
	hypothesis := Hypothesis{Text: text}
	for _, index := range path.OptionIndexes {
		hypothesis.Features.AddScaled(&lattice.candidates[index].features, 1)
	}
	hypothesis.FixedScore = path.Score - lattice.weights.ComputeDotProduct(&hypothesis.Features)
	return hypothesis
}
