package grammar

import (
	"slices"

	"mitthu/server/internal/morphology"
)

// CandidateKind classifies a candidate, so that the decoder can weight each kind separately.
type CandidateKind uint8

// The candidate kinds.
const (
	NounCandidate     CandidateKind = iota // A noun or name, with its postposition.
	ModifierCandidate                      // An adjective, numeral or adverb.
	VerbCandidate                          // A verb group.
	FunctionCandidate                      // A pronoun, determiner, conjunction or particle.
	PhraseCandidate                        // A fixed expression.
	UnknownCandidate                       // A word outside the lexicon, with its postposition.
	CandidateKindCount
)

// String returns the name of the kind in the weights file.
func (kind CandidateKind) String() string {
	return [...]string{"noun", "modifier", "verb", "function", "phrase", "unknown"}[kind]
}

// Candidate is a translation of the source words in [Start, End).
type Candidate struct {
	Start, End int
	// Words holds whole target words in standard spelling.
	Words []string
	Kind  CandidateKind
	// IsPreferred marks the grammar's own choice for the span.
	IsPreferred bool
	// IsForced means that the span must be translated by a forced candidate.
	IsForced bool
}

// Analysis is the parse of one sentence. It is not safe for concurrent use.
type Analysis struct {
	Candidates []Candidate
	// Confidence, from 0 to 1, is highest for a short sentence whose words are all in the lexicon.
	Confidence float32
	sentence   *sentence
}

// forcingConfidence is the confidence from which the decoder may not replace a known word. Above
// it, the phrase table breaks more sentences than it improves.
const forcingConfidence = 0.5

func (parsed *sentence) listCandidates(confidence float32) []Candidate {
	candidates := make([]Candidate, 0, 2*len(parsed.units))
	for index := range parsed.units {
		current := &parsed.units[index]
		if !current.hasTranslation() {
			continue
		}
		if !parsed.isSourceWord(current.start) {
			candidates = append(candidates, parsed.makePostpositionCandidate(*current, confidence))
			continue
		}
		first := len(candidates)
		addCandidate := func(reading *unit) {
			words := parsed.generateWords(reading)
			if !slices.ContainsFunc(candidates[first:], func(other Candidate) bool { return slices.Equal(other.Words, words) }) {
				candidates = append(candidates, Candidate{Start: current.start, End: current.end, Words: words, Kind: reading.getCandidateKind()})
			}
		}
		addCandidate(current)
		candidates[first].IsPreferred = true
		if confidence >= forcingConfidence && candidates[first].Kind != UnknownCandidate {
			candidates[first].IsForced = true
			continue
		}
		if current.headword == nil {
			continue
		}
		for _, sense := range current.headword.Senses {
			if sense.Target != current.Target && !current.is(morphology.Pronoun) && (sense.IsDefault || len(sense.Context) > 0) {
				variant := *current
				variant.Sense = sense
				addCandidate(&variant)
			}
		}
	}
	return candidates
}

// makePostpositionCandidate translates only the postposition of a host that passes through unchanged.
func (parsed *sentence) makePostpositionCandidate(host unit, confidence float32) Candidate {
	host.Target = &morphology.Lexeme{}
	return Candidate{
		Start: host.start + 1, End: host.end, Words: parsed.generateWords(&host),
		Kind: FunctionCandidate, IsPreferred: true, IsForced: confidence >= forcingConfidence,
	}
}

func (current *unit) hasTranslation() bool {
	return current.tense != nil || current.Target.Paradigm != nil
}

func (current *unit) getCandidateKind() CandidateKind {
	switch {
	case current.tense != nil:
		return VerbCandidate
	case current.headword == nil:
		return UnknownCandidate
	case current.isNoun():
		return NounCandidate
	case current.is(morphology.Phrase):
		return PhraseCandidate
	case current.is(morphology.Adjective), current.is(morphology.Numeral), current.is(morphology.Adverb):
		return ModifierCandidate
	}
	return FunctionCandidate
}

func (parsed *sentence) computeConfidence() float32 {
	const (
		everydayWordCount = 18
		unknownWordFactor = 0.6
	)
	confidence := min(1, everydayWordCount/float32(len(parsed.words)))
	confidence *= confidence
	for index := range parsed.units {
		if current := &parsed.units[index]; current.Source == unknownLexeme && parsed.isSourceWord(current.start) {
			confidence *= unknownWordFactor
		}
	}
	return confidence
}
