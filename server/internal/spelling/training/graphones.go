package training

import (
	"cmp"
	"slices"
	"strings"

	"mitthu/server/internal/ngram"
	"mitthu/server/internal/spelling"
)

const (
	// A graphone needs to occur in minGraphonePairCount distinct pairs.
	minGraphonePairCount = 3
	maxGraphoneCost      = 5.5

	graphoneOrder            = 5
	graphonePruningThreshold = 1

	// A pair is irregular if its graphones cost this much more than the corpus says it should.
	minIrregularityCost = 1
	// A rarer romanization of a word is likely to be a typing or alignment error.
	minIrregularProbability = 0.1
)

// trainGraphones returns a model that lacks only its word index.
func trainGraphones(romanizations []romanization) *spelling.Model {
	getProbability := trainAligner(romanizations)
	alignments := make([][]link, len(romanizations))
	for index, word := range romanizations {
		if hasOnlyPlainLetters(word.latin) {
			alignments[index] = mergeSilentSegments(getProbability.alignPair(word.wordPair))
		}
	}
	model := &spelling.Model{Graphones: append(make([]spelling.Graphone, ngram.FirstFreeID), selectGraphones(romanizations, alignments)...)}
	idsByLink := map[link]ngram.WordID{}
	for id, graphone := range model.Graphones {
		idsByLink[link{segment{graphone.Native, graphone.Follower}, graphone.Latin}] = ngram.WordID(id)
	}

	estimator := ngram.NewEstimator(graphoneOrder, len(model.Graphones))
	for index, word := range romanizations {
		var ids []ngram.WordID
		var graphoneCost float32
		for _, item := range alignments[index] {
			ids = append(ids, idsByLink[item])
			graphoneCost += model.Graphones[idsByLink[item]].Cost
		}
		hasGraphones := len(ids) > 0 && !slices.Contains(ids, ngram.Unknown)
		if hasGraphones {
			estimator.AddSentence(ids, 1)
		}
		cost := computeCost(word.probability)
		if word.probability >= minIrregularProbability && (!hasGraphones || graphoneCost >= cost+minIrregularityCost) {
			model.IrregularWords = append(model.IrregularWords, spelling.Graphone{Native: word.native, Latin: word.latin, Follower: spelling.BeforeEnd, Cost: cost})
		}
	}
	model.GraphoneNgrams = estimator.Estimate(graphonePruningThreshold)
	return model
}

// mergeSilentSegments joins each link that has no letters with the next one, as in क्स for "x".
// It returns none if the last link has no letters.
func mergeSilentSegments(links []link) []link {
	var merged []link
	var silentText string
	for _, item := range links {
		item.text, silentText = silentText+item.text, ""
		if item.latin == "" {
			silentText = item.text
		} else {
			merged = append(merged, item)
		}
	}
	if silentText != "" {
		return nil
	}
	return merged
}

// selectGraphones returns the usual links of alignments, in order of cost.
func selectGraphones(romanizations []romanization, alignments [][]link) []spelling.Graphone {
	pairCounts, linkWeights, segmentWeights := map[link]int{}, map[link]float64{}, map[segment]float64{}
	for index, word := range romanizations {
		for _, item := range alignments[index] {
			pairCounts[item]++
			linkWeights[item] += word.weight
		}
		segments := splitSegments(word.native)
		for start := range segments {
			var text strings.Builder
			for _, last := range segments[start:] {
				text.WriteString(last.text)
				segmentWeights[segment{text.String(), last.follower}] += word.weight
			}
		}
	}
	var graphones []spelling.Graphone
	for item, weight := range linkWeights {
		if cost := computeCost(weight / segmentWeights[item.segment]); pairCounts[item] >= minGraphonePairCount && cost <= maxGraphoneCost {
			graphones = append(graphones, spelling.Graphone{Native: item.text, Latin: item.latin, Follower: item.follower, Cost: cost})
		}
	}
	slices.SortFunc(graphones, func(first, second spelling.Graphone) int {
		return cmp.Or(cmp.Compare(first.Cost, second.Cost), cmp.Compare(first.Native, second.Native),
			cmp.Compare(first.Latin, second.Latin), cmp.Compare(first.Follower, second.Follower))
	})
	return graphones
}
