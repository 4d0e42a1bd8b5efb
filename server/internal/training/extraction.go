package training

import (
	"iter"
	"math"
	"slices"

	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

const maxPhraseLength = 5 // In morphs.

// span is the range [start, end) of a sentence.
type span struct {
	start, end int
}

var emptySpan = span{start: math.MaxInt}

func (positions span) isEmpty() bool {
	return positions.start >= positions.end
}

func (positions span) getLength() int {
	return positions.end - positions.start
}

func (positions span) unite(other span) span {
	return span{min(positions.start, other.start), max(positions.end, other.end)}
}

// projectLinks returns, for each position of each side, the span of the other side that it is linked to.
func (sentence *sentencePair) projectLinks() (sourceProjections, targetProjections []span) {
	sourceProjections = slices.Repeat([]span{emptySpan}, len(sentence.source))
	targetProjections = slices.Repeat([]span{emptySpan}, len(sentence.target))
	for _, link := range sentence.links {
		sourceProjections[link.source] = sourceProjections[link.source].unite(span{link.target, link.target + 1})
		targetProjections[link.target] = targetProjections[link.target].unite(span{link.source, link.source + 1})
	}
	return sourceProjections, targetProjections
}

func uniteSpans(spans []span) span {
	union := emptySpan
	for _, next := range spans {
		union = union.unite(next)
	}
	return union
}

// listPhrasePairs yields the source and target spans that no link leaves. A target span may have
// one unlinked morph at each edge.
func (sentence *sentencePair) listPhrasePairs() iter.Seq2[span, span] {
	sourceProjections, targetProjections := sentence.projectLinks()
	return func(yield func(source, target span) bool) {
		for start := range sentence.source {
			for end := start + 1; end <= min(start+maxPhraseLength, len(sentence.source)); end++ {
				linked := uniteSpans(sourceProjections[start:end])
				if linked.isEmpty() {
					continue
				}
				for _, target := range [...]span{linked, {linked.start - 1, linked.end}, {linked.start, linked.end + 1}, {linked.start - 1, linked.end + 1}} {
					if target.start < 0 || target.end > len(sentence.target) || target.end-target.start > maxPhraseLength {
						continue
					}
					source := span{start, end}
					if uniteSpans(targetProjections[target.start:target.end]).unite(source) == source && !yield(source, target) {
						return
					}
				}
			}
		}
	}
}

// isFaithful reports whether a phrase pair preserves pass-through tokens, negation and repetition.
func (text *bitext) isFaithful(source, target []vocabulary.ID) bool {
	sourcePlaceholders, targetPlaceholders := listPlaceholders(source), listPlaceholders(target)
	return slices.Equal(sourcePlaceholders, targetPlaceholders) &&
		(len(sourcePlaceholders) == len(source)) == (len(targetPlaceholders) == len(target)) &&
		hasSameEdge(source[0], target[0]) && hasSameEdge(source[len(source)-1], target[len(target)-1]) &&
		!slices.Contains(source, ngram.Unknown) && !slices.Contains(target, ngram.Unknown) &&
		text.source.hasNegation(source) == text.target.hasNegation(target) &&
		hasRepetition(source) == hasRepetition(target)
}

func listPlaceholders(phrase []vocabulary.ID) []vocabulary.ID {
	var placeholders []vocabulary.ID
	for _, id := range phrase {
		if vocabulary.IsPlaceholder(id) {
			placeholders = append(placeholders, id)
		}
	}
	return placeholders
}

// hasSameEdge rejects a pair that would move a word across punctuation or leave a hyphen dangling.
func hasSameEdge(source, target vocabulary.ID) bool {
	return source == target || !vocabulary.IsPunctuation(source) && !vocabulary.IsPunctuation(target)
}

func (side *side) hasNegation(phrase []vocabulary.ID) bool {
	return slices.ContainsFunc(phrase, func(id vocabulary.ID) bool { return side.isNegation[id] })
}

// hasRepetition reports whether a word is doubled, with or without a hyphen.
func hasRepetition(phrase []vocabulary.ID) bool {
	previous := ngram.Unknown
	for _, id := range phrase {
		if id == previous {
			return true
		}
		if id != vocabulary.Hyphen {
			previous = id
		}
	}
	return false
}
