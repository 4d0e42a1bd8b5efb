package training

import (
	"cmp"
	"math"
	"slices"

	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/trie"
)

const (
	// phraseDiscount is the part of one occurrence that each pair gives up to the lexical estimate.
	phraseDiscount = 0.8
	// conversationPriorCount is the weight of the general estimate in the conversational one.
	conversationPriorCount = 6.0
	maxTranslationCount    = 10
	// minRelativeRank drops the translations that rank this far below the best one.
	minRelativeRank = -9.0
)

// phraseCounts holds the weighted counts of all phrase pairs of a bitext.
type phraseCounts struct {
	sources, targets           *trie.Builder
	pairs                      [][]*pairCount // By source node.
	sourceTotals, targetTotals []phraseTotal  // By node.
}

type pairCount struct {
	target                           trie.Node
	occurrenceCount                  float32
	weight, conversationWeight       float32
	unalignedSource, unalignedTarget float32 // Summed over the occurrences.
}

type phraseTotal struct {
	occurrenceCount, weight, conversationWeight, discount float32
}

func (pair *pairCount) computeDiscount() float32 {
	return phraseDiscount * pair.weight / pair.occurrenceCount
}

func (total *phraseTotal) addPair(pair *pairCount) {
	total.occurrenceCount += pair.occurrenceCount
	total.weight += pair.weight
	total.conversationWeight += pair.conversationWeight
	total.discount += pair.computeDiscount()
}

// smoothProbability interpolates the discounted relative frequency of pair with lexicalProbability.
func (total *phraseTotal) smoothProbability(pair *pairCount, lexicalProbability float32) float32 {
	return (pair.weight - pair.computeDiscount() + total.discount*lexicalProbability) / total.weight
}

func countPhrases(text *bitext) *phraseCounts {
	counts := &phraseCounts{sources: trie.NewBuilder(), targets: trie.NewBuilder()}
	pairs := map[[2]trie.Node]*pairCount{}
	for _, sentence := range text.sentences {
		sourceProjections, targetProjections := sentence.projectLinks()
		for sourceSpan, targetSpan := range sentence.listPhrasePairs() {
			source, target := sentence.source[sourceSpan.start:sourceSpan.end], sentence.target[targetSpan.start:targetSpan.end]
			if !text.isFaithful(source, target) {
				continue
			}
			key := [2]trie.Node{counts.sources.Insert(trie.Root, source...), counts.targets.Insert(trie.Root, target...)}
			pair := pairs[key]
			if pair == nil {
				pair = &pairCount{target: key[1]}
				pairs[key] = pair
				counts.pairs = append(counts.pairs, make([][]*pairCount, counts.sources.CountNodes()-len(counts.pairs))...)
				counts.pairs[key[0]] = append(counts.pairs[key[0]], pair)
			}
			pair.occurrenceCount++
			pair.weight += sentence.rule.translationWeight
			if sentence.rule.isConversational {
				pair.conversationWeight += sentence.rule.translationWeight
			}
			pair.unalignedSource += countEmptySpans(sourceProjections[sourceSpan.start:sourceSpan.end])
			pair.unalignedTarget += countEmptySpans(targetProjections[targetSpan.start:targetSpan.end])
		}
	}
	counts.sourceTotals = make([]phraseTotal, counts.sources.CountNodes())
	counts.targetTotals = make([]phraseTotal, counts.targets.CountNodes())
	for source, translations := range counts.pairs {
		for _, pair := range translations {
			counts.sourceTotals[source].addPair(pair)
			counts.targetTotals[pair.target].addPair(pair)
		}
	}
	return counts
}

func countEmptySpans(spans []span) float32 {
	var count float32
	for _, projection := range spans {
		if projection.isEmpty() {
			count++
		}
	}
	return count
}

// phraseScorer turns counts into the scores of the phrase table.
type phraseScorer struct {
	*phraseCounts
	text              *bitext
	forward, backward *lexicalTable
}

func trainPhraseTable(text *bitext) *phrasetable.Table {
	scorer := &phraseScorer{countPhrases(text), text, newLexicalTable(text), newLexicalTable(text.reverse())}
	var pairs []phrasetable.Pair
	for source := range scorer.pairs {
		pairs = append(pairs, scorer.listBestPairs(trie.Node(source))...)
	}
	return phrasetable.New(pairs)
}

// listBestPairs returns the translations of one source phrase that are worth storing, best first.
func (scorer *phraseScorer) listBestPairs(sourceNode trie.Node) []phrasetable.Pair {
	source := scorer.sources.GetSequence(sourceNode)
	var pairs []phrasetable.Pair
	for _, count := range scorer.pairs[sourceNode] {
		// One occurrence of a longer phrase suffices only in the everyday pairs.
		if len(source) == 1 || count.occurrenceCount > 1 || count.weight >= everydayRule.translationWeight {
			pair := phrasetable.Pair{Source: source, Target: scorer.targets.GetSequence(count.target)}
			scorer.scorePair(&pair, count, &scorer.sourceTotals[sourceNode])
			pairs = append(pairs, pair)
		}
	}
	slices.SortStableFunc(pairs, func(first, second phrasetable.Pair) int {
		return cmp.Compare(computeRank(second), computeRank(first))
	})
	keptCount := 0
	for keptCount < min(len(pairs), maxTranslationCount) && computeRank(pairs[keptCount])-computeRank(pairs[0]) >= minRelativeRank {
		keptCount++
	}
	scorer.setExpectedOverlaps(pairs, keptCount)
	return pairs[:keptCount]
}

// computeRank approximates the decoder's score of pair without tuned weights.
func computeRank(pair phrasetable.Pair) float32 {
	scores := &pair.Scores
	return 1.5*scores[phrasetable.ForwardProbability] + scores[phrasetable.ConversationProbability]/2 +
		(scores[phrasetable.BackwardProbability]+scores[phrasetable.ForwardLexicalWeight]+scores[phrasetable.BackwardLexicalWeight])/5
}

func (scorer *phraseScorer) scorePair(pair *phrasetable.Pair, count *pairCount, sourceTotal *phraseTotal) {
	forwardLexical := scorer.forward.computeProbability(pair.Source, pair.Target)
	backwardLexical := scorer.backward.computeProbability(pair.Target, pair.Source)
	forward := sourceTotal.smoothProbability(count, forwardLexical)
	conversation := (count.conversationWeight + conversationPriorCount*forward) / (sourceTotal.conversationWeight + conversationPriorCount)
	pair.Scores = phrasetable.Scores{
		phrasetable.ForwardProbability:      computeLogarithm(forward),
		phrasetable.BackwardProbability:     computeLogarithm(scorer.targetTotals[count.target].smoothProbability(count, backwardLexical)),
		phrasetable.ForwardLexicalWeight:    computeLogarithm(forwardLexical),
		phrasetable.BackwardLexicalWeight:   computeLogarithm(backwardLexical),
		phrasetable.ConversationProbability: computeLogarithm(conversation / forward),
		phrasetable.InverseCount:            1 / count.occurrenceCount,
		phrasetable.CognateOverlap:          countOverlap(scorer.text.source.listCharacterNgrams(pair.Source), scorer.text.target.listCharacterNgrams(pair.Target)),
		phrasetable.UnalignedSourceCount:    count.unalignedSource / count.occurrenceCount,
		phrasetable.UnalignedTargetCount:    count.unalignedTarget / count.occurrenceCount,
	}
}

// setExpectedOverlaps scores the first keptCount pairs by their consensus with all pairs, so that
// the inflections of one translation support each other.
func (scorer *phraseScorer) setExpectedOverlaps(pairs []phrasetable.Pair, keptCount int) {
	ngrams := make([][]uint64, len(pairs))
	for index, pair := range pairs {
		ngrams[index] = scorer.text.target.listCharacterNgrams(pair.Target)
	}
	for other, pair := range pairs {
		probability := float32(math.Exp(float64(pair.Scores[phrasetable.ForwardProbability])))
		for index := range keptCount {
			pairs[index].Scores[phrasetable.ExpectedOverlap] += probability * countOverlap(ngrams[index], ngrams[other])
		}
	}
}

func computeLogarithm(value float32) float32 {
	return float32(math.Log(float64(value)))
}
