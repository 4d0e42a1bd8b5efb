package builtin

import (
	"slices"
	"strings"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/vocabulary"
)

func (lattice *lattice) addGlossaryCandidates() {
	for _, match := range lattice.sentence.glossaryMatches {
		start, end := lattice.sentence.morphOffsets[match.Start], lattice.sentence.morphOffsets[match.End]
		if match.Suffix != "" {
			end--
		}
		ids := vocabulary.ListIDs(lattice.target.Vocabulary.EncodeText(match.Entry.TargetTerm))
		lattice.addCandidate(start, end, ids, &candidate{priority: glossaryPriority, words: []string{match.Entry.TargetTerm}})
	}
}

// applyAgreement corrects the inflection of segments, except where that would alter a glossary term.
func (lattice *lattice) applyAgreement(segments []grammar.Segment) {
	matches := lattice.sentence.glossaryMatches
	segmentIndexes, originalWords := make([]int, len(matches)), make([][]string, len(matches))
	for index, match := range matches {
		segmentIndexes[index], _ = slices.BinarySearchFunc(segments, match.End, func(segment grammar.Segment, end int) int { return segment.End - end })
		originalWords[index] = slices.Clone(segments[segmentIndexes[index]].Words)
	}
	lattice.analysis.ApplyAgreement(segments)
	for index, match := range matches {
		segment := &segments[segmentIndexes[index]]
		if !strings.Contains(strings.Join(segment.Words, " "), match.Entry.TargetTerm) {
			segment.Words = originalWords[index]
		}
	}
}
