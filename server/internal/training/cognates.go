package training

import (
	"cmp"
	"maps"
	"slices"

	"mitthu/server/internal/cognate"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

const (
	minCognateSimilarity    = 0.55
	minGraphoneCount        = 12
	cognateOrder            = 5
	cognatePruningThreshold = 0.2
)

// trainCognateModel learns respelling from the distinct pairs of linked, similar words.
func trainCognateModel(text *bitext) *cognate.Model {
	var words [][]string
	counts := map[string]int{}
	isSeen := map[[2]vocabulary.ID]bool{}
	for _, sentence := range text.sentences {
		for _, link := range sentence.links {
			source, target := sentence.source[link.source], sentence.target[link.target]
			if pair := [2]vocabulary.ID{source, target}; !isSeen[pair] && text.computeSimilarity(source, target) >= minCognateSimilarity {
				isSeen[pair] = true
				graphones := listGraphones(text, source, target)
				words = append(words, graphones)
				for _, graphone := range graphones {
					counts[graphone]++
				}
			}
		}
	}

	maps.DeleteFunc(counts, func(_ string, count int) bool { return count < minGraphoneCount })
	graphones := slices.SortedFunc(maps.Keys(counts), func(first, second string) int {
		return cmp.Or(cmp.Compare(counts[second], counts[first]), cmp.Compare(first, second))
	})
	graphones = append(make([]string, ngram.FirstFreeID), graphones...)
	ids := map[string]ngram.WordID{}
	for id, graphone := range graphones {
		ids[graphone] = ngram.WordID(id)
	}
	estimator := ngram.NewEstimator(cognateOrder, len(graphones))
	for _, word := range words {
		sequence := make([]ngram.WordID, len(word))
		for index, graphone := range word {
			sequence[index] = ids[graphone]
		}
		estimator.AddSentence(sequence, 1)
	}
	return cognate.New(graphones, estimator.Estimate(cognatePruningThreshold))
}

func listGraphones(text *bitext, sourceID, targetID vocabulary.ID) []string {
	source, target := text.source.characters[sourceID], text.target.characters[targetID]
	offsets := alignCharacters(source, target)
	graphones := make([]string, len(source))
	for index, character := range source {
		graphones[index] = indic.Transliterate(string(character), text.source.language) +
			indic.Transliterate(string(target[offsets[index]:offsets[index+1]]), text.target.language)
	}
	return graphones
}
