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
	minCognateSimilarity = 0.65
	// minCognateShare is the share of its links that a source word must have with its cognate.
	minCognateShare         = 0.3
	minGraphoneCount        = 12
	cognateOrder            = 5
	cognatePruningThreshold = 0.2
)

// trainCognateModel learns respelling from the distinct pairs of linked, similar words.
func trainCognateModel(text *bitext) *cognate.Model {
	var words [][]string
	counts := map[string]int{}
	for _, pair := range listCognatePairs(text) {
		graphones := listGraphones(text, pair[0], pair[1])
		words = append(words, graphones)
		for _, graphone := range graphones {
			counts[graphone]++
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

// listCognatePairs returns the distinct pairs of similar words that are a usual translation of each other.
func listCognatePairs(text *bitext) [][2]vocabulary.ID {
	var pairs [][2]vocabulary.ID
	pairCounts, sourceCounts := map[[2]vocabulary.ID]float32{}, map[vocabulary.ID]float32{}
	for _, sentence := range text.sentences {
		sourceProjections, targetProjections := sentence.projectLinks()
		for _, link := range sentence.links {
			pair := [2]vocabulary.ID{sentence.source[link.source], sentence.target[link.target]}
			sourceCounts[pair[0]]++
			if sourceProjections[link.source].getLength() == 1 && targetProjections[link.target].getLength() == 1 {
				if pairCounts[pair]++; pairCounts[pair] == 1 {
					pairs = append(pairs, pair)
				}
			}
		}
	}
	return slices.DeleteFunc(pairs, func(pair [2]vocabulary.ID) bool {
		return pairCounts[pair] < minCognateShare*sourceCounts[pair[0]] || text.computeSimilarity(pair[0], pair[1]) < minCognateSimilarity
	})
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
