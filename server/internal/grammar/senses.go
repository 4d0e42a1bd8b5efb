package grammar

import (
	"slices"
	"strings"

	"mitthu/server/internal/morphology"
)

// maxCueDistance is the largest distance, in units, at which a context cue counts.
const maxCueDistance = 8

// selectSenses chooses each unit's construction and lexicon sense by the nearest context cue.
func (parsed *sentence) selectSenses() {
	for index := range parsed.units {
		parsed.selectConstruction(index)
	}
	for index := range parsed.units {
		current := &parsed.units[index]
		if current.headword == nil {
			continue
		}
		bestProximity := 0
		for _, sense := range current.headword.Senses {
			if proximity := parsed.measureCueProximity(index, sense.Context); proximity > bestProximity {
				current.Sense, bestProximity = sense, proximity
			}
		}
		if current.isNoun() && !current.agreement.Allows(current.Source.Agreement) {
			current.agreement = current.Source.Agreement
		}
	}
}

func (parsed *sentence) selectConstruction(index int) {
	current := &parsed.units[index]
	if current.tense == nil {
		return
	}
	for alternativeIndex := range current.alternatives {
		tense := current.alternatives[alternativeIndex].tense
		if tense != nil && parsed.measureCueProximity(index, tense.context) > 0 {
			current.swapReading(alternativeIndex)
			return
		}
	}
}

// measureCueProximity returns 0 if no cue occurs in the clause of the unit at index, and otherwise a
// number that is larger for a nearer cue. "<cue" and ">cue" match only the previous and next unit.
func (parsed *sentence) measureCueProximity(index int, cues []string) int {
	if len(cues) == 0 {
		return 0
	}
	first, last := index, index
	for first > max(0, index-maxCueDistance) && !parsed.units[first-1].isFiniteVerb() {
		first--
	}
	for last < min(len(parsed.units)-1, index+maxCueDistance) && !parsed.units[last].isFiniteVerb() {
		last++
	}

	proximity := 0
	for _, cue := range cues {
		if offset := adjacentOffsets[cue[0]]; offset != 0 {
			if neighbor := index + offset; neighbor >= 0 && neighbor < len(parsed.units) && parsed.matchesCue(&parsed.units[neighbor], cue[1:]) {
				return maxCueDistance + 1
			}
			continue
		}
		for other := first; other <= last; other++ {
			if other != index && parsed.matchesCue(&parsed.units[other], cue) {
				proximity = max(proximity, maxCueDistance+1-max(other-index, index-other))
			}
		}
	}
	return proximity
}

var adjacentOffsets = [256]int{'<': -1, '>': 1}

// matchesCue reports whether cue is the lemma or one of the words of candidate. A cue that starts
// with "#" names a part of speech, a lexical tag or a construction tag; "#nominative" is a person or
// animal with no postposition.
func (parsed *sentence) matchesCue(candidate *unit, cue string) bool {
	if cue == "#nominative" {
		return candidate.isUnmarkedArgument() && candidate.isAnimate()
	}
	if name, isProperty := strings.CutPrefix(cue, "#"); isProperty {
		return candidate.is(morphology.PartOfSpeech(name)) || candidate.hasTag(morphology.FindTag(name)) ||
			candidate.tense != nil && candidate.hasConstruction(constructionTagsByName[name])
	}
	return candidate.Source.Key == cue || slices.Contains(parsed.words[candidate.start:candidate.end], cue)
}
