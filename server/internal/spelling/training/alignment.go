package training

import (
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

const (
	alignmentIterationCount = 6
	// A letter sequence whose probability for a segment falls below this is not considered again.
	minAlignmentProbability = 1e-4
	// attachedMarks are anusvara, visarga and virama in both scripts.
	attachedMarks = "\u0902\u0903\u094D\u0A82\u0A83\u0ACD"
)

// segment is a native letter, geminate or vowel sign, with its attachedMarks.
type segment struct {
	text     string
	follower spelling.Follower
}

func splitSegments(word string) []segment {
	var segments []segment
	for _, character := range word {
		last := len(segments) - 1
		if last >= 0 && (strings.ContainsRune(attachedMarks, character) || isGeminate(segments[last].text, character)) {
			segments[last].text += string(character)
			continue
		}
		segments = append(segments, segment{string(character), spelling.BeforeEnd})
		switch {
		case last < 0:
		case spelling.StartsWithVowelSign(string(character)):
			segments[last].follower = spelling.BeforeVowelSign
		default:
			segments[last].follower = spelling.BeforeLetter
		}
	}
	return segments
}

// isGeminate reports whether text is a consonant with virama, and next the same consonant or the
// one after it in the alphabet, which is its aspirate: च्च, च्छ.
func isGeminate(text string, next rune) bool {
	first, size := utf8.DecodeRuneInString(text)
	return (text[size:] == "\u094D" || text[size:] == "\u0ACD") && (next == first || next == first+1)
}

// link is a segment and the Latin letters that stand for it, if any.
type link struct {
	segment
	latin string
}

// aligner returns the probability of a link's letters, given its segment.
type aligner func(link) float64

// getInitialProbability prefers short letter sequences, and gives the vowel letters of a syllable
// to its vowel sign if it has one.
func getInitialProbability(item link) float64 {
	const vowelLetters, misplacedVowelFactor = "aeiou", 0.001
	probability := [spelling.MaxGraphoneLength + 1]float64{0.002, 1, 0.5, 0.1, 0.02, 0.002}[len(item.latin)]
	startsWithVowel := strings.IndexAny(item.latin, vowelLetters) == 0
	if item.follower == spelling.BeforeVowelSign && strings.ContainsAny(item.latin, vowelLetters) ||
		spelling.StartsWithVowelSign(item.text) && !startsWithVowel ||
		indic.IsConsonant([]rune(item.text)[0]) && startsWithVowel {
		probability *= misplacedVowelFactor
	}
	return probability
}

// trainAligner estimates the link probabilities by expectation maximization.
func trainAligner(romanizations []romanization) aligner {
	getProbability := aligner(getInitialProbability)
	for range alignmentIterationCount {
		linkCounts, segmentCounts := map[link]float64{}, map[segment]float64{}
		for _, word := range romanizations {
			getProbability.visitLinks(word.wordPair, func(item link, posterior float64) {
				linkCounts[item] += posterior * word.weight
				segmentCounts[item.segment] += posterior * word.weight
			})
		}
		probabilities := map[link]float64{}
		for item, count := range linkCounts {
			if probability := count / segmentCounts[item.segment]; probability >= minAlignmentProbability {
				probabilities[item] = probability
			}
		}
		getProbability = func(item link) float64 { return probabilities[item] }
	}
	return getProbability
}

// arc is a link between two states of an alignment. A state is a number of segments and a number
// of letters.
type arc struct {
	link
	source, target int
	probability    float64
}

// listArcs returns the arcs that are reachable from state 0, in topological order, and the state
// that has all of pair aligned.
func (getProbability aligner) listArcs(pair wordPair) (arcs []arc, finalState int) {
	segments, stride := splitSegments(pair.native), len(pair.latin)+1
	finalState = len(segments)*stride + len(pair.latin)
	isReachable := make([]bool, finalState+1)
	isReachable[0] = true
	for source := range len(segments) * stride {
		start := source % stride
		for end := start; isReachable[source] && end <= min(start+spelling.MaxGraphoneLength, len(pair.latin)); end++ {
			item, target := link{segments[source/stride], pair.latin[start:end]}, source+stride+end-start
			if probability := getProbability(item); probability > 0 {
				arcs, isReachable[target] = append(arcs, arc{item, source, target, probability}), true
			}
		}
	}
	return arcs, finalState
}

// visitLinks calls handleLink with the posterior probability of each possible link of pair.
func (getProbability aligner) visitLinks(pair wordPair, handleLink func(item link, posterior float64)) {
	arcs, finalState := getProbability.listArcs(pair)
	forward, backward := make([]float64, finalState+1), make([]float64, finalState+1)
	forward[0], backward[finalState] = 1, 1
	for _, arc := range arcs {
		forward[arc.target] += forward[arc.source] * arc.probability
	}
	for _, arc := range slices.Backward(arcs) {
		if probability := arc.probability * backward[arc.target]; probability > 0 {
			backward[arc.source] += probability
			handleLink(arc.link, forward[arc.source]*probability/forward[finalState])
		}
	}
}

// alignPair returns the links of the likeliest alignment of pair, or none if it has no alignment.
func (getProbability aligner) alignPair(pair wordPair) []link {
	arcs, finalState := getProbability.listArcs(pair)
	probabilities, bestArcs := make([]float64, finalState+1), make([]*arc, finalState+1)
	probabilities[0] = 1
	for index, arc := range arcs {
		if probability := probabilities[arc.source] * arc.probability; probability > probabilities[arc.target] {
			probabilities[arc.target], bestArcs[arc.target] = probability, &arcs[index]
		}
	}
	var links []link
	for arc := bestArcs[finalState]; arc != nil; arc = bestArcs[arc.source] {
		links = append(links, arc.link)
	}
	slices.Reverse(links)
	return links
}
