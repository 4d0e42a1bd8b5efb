package builtin

import (
	"mitthu/server/internal/decoder"
	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

// listSegments converts a path over morphs to whole source and target words. It merges
// neighboring options where their boundary is inside a word on either side.
func (lattice *lattice) listSegments(path decoder.Path) []grammar.Segment {
	sentence := lattice.sentence
	segments := make([]grammar.Segment, 0, len(path.OptionIndexes))
	for _, index := range path.OptionIndexes {
		option := lattice.options[index]
		start, end := sentence.morphs[option.Start].WordIndex, min(sentence.morphs[option.End-1].WordIndex+1, len(sentence.words))
		for startsWithSuffix(option) && len(segments) > 1 && len(segments[len(segments)-1].Words) == 0 {
			segments = segments[:len(segments)-1]
		}
		if len(segments) == 0 || segments[len(segments)-1].End == start && start < end && !startsWithSuffix(option) {
			segments = append(segments, grammar.Segment{Start: start})
		}
		last := &segments[len(segments)-1]
		last.End, last.Words = end, lattice.appendWords(last.Words, index)
	}
	return segments
}

func startsWithSuffix(option decoder.Option) bool {
	return len(option.Words) > 0 && vocabulary.IsSuffix(option.Words[0])
}

// appendWords appends the output of an option to words. A placeholder becomes its folded source word.
func (lattice *lattice) appendWords(words []string, optionIndex int) []string {
	option, morphs := lattice.options[optionIndex], lattice.sentence.morphs
	if spelled := lattice.candidates[optionIndex].words; spelled != nil {
		if last := len(words) - 1; last >= 0 && startsWithSuffix(option) {
			words[last], spelled = indic.JoinSuffix(words[last], spelled[0]), spelled[1:]
		}
		return append(words, spelled...)
	}
	position := option.Start
	for _, id := range option.Words {
		switch spelling := lattice.target.Vocabulary.GetSpelling(id); {
		case vocabulary.IsPlaceholder(id):
			// Both sides of a phrase pair have the same placeholders in the same order.
			for morphs[position].ID != id {
				position++
			}
			if wordIndex := morphs[position].WordIndex; wordIndex < len(lattice.sentence.words) {
				words = append(words, lattice.sentence.foldedWords[wordIndex])
			}
			position++
		case vocabulary.IsSuffix(id) && len(words) > 0:
			words[len(words)-1] = indic.JoinSuffix(words[len(words)-1], spelling)
		default:
			words = append(words, spelling)
		}
	}
	return words
}
