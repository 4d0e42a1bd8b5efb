package decoder

import (
	"cmp"
	"slices"
)

// deviation is a path that follows the best hypotheses up to last, and then takes the options of
// reversedSuffix.
type deviation struct {
	score          float32
	last           int32
	reversedSuffix []int
}

// listPaths returns the pathCount best paths that end in the hypothesis final. Each path after
// the first replaces one hypothesis of an earlier path by its alternative.
func listPaths(hypotheses []hypothesis, final int32, pathCount int) []Path {
	var paths []Path
	queue := []deviation{{score: hypotheses[final].score, last: final}}
	for len(queue) > 0 && len(paths) < pathCount {
		best := queue[0]
		queue = queue[1:]
		reversed := slices.Clone(best.reversedSuffix)
		for index := best.last; index != noIndex; index = hypotheses[index].previous {
			current := &hypotheses[index]
			if current.alternative != noIndex {
				score := best.score - current.score + hypotheses[current.alternative].score
				queue = insertDeviation(queue, deviation{score, current.alternative, reversed}, pathCount-len(paths)-1)
			}
			if current.option != noIndex {
				reversed = append(reversed, int(current.option))
			}
		}
		path := Path{OptionIndexes: slices.Clone(reversed), Score: best.score}
		slices.Reverse(path.OptionIndexes)
		paths = append(paths, path)
	}
	return paths
}

// insertDeviation keeps queue sorted, best first, and no longer than limit.
func insertDeviation(queue []deviation, item deviation, limit int) []deviation {
	index, _ := slices.BinarySearchFunc(queue, item, func(first, second deviation) int {
		return cmp.Compare(second.score, first.score)
	})
	if index >= limit {
		return queue
	}
	return slices.Insert(queue[:min(len(queue), limit-1)], index, item)
}
