package builtin

import (
	"mitthu/server/internal/grammar"
	"mitthu/server/internal/phrasetable"
)

// The indexes of a Vector. The phrase table's scores come first.
const (
	candidateCountFeature = phrasetable.ScoreCount + iota
	wordCountFeature
	suffixCountFeature
	characterCountFeature
	unknownTargetFeature      // Target words outside the vocabulary
	cognateFeature            // Respelled source words
	unsplitCognateFeature     // Words respelled together with a probable case suffix
	cognateProbabilityFeature // cognate.Spelling.LogProbability
	unattestedFeature         // Grammar candidates that no statistical options produce
	unattestedLengthFeature   // Target morphs of those candidates
	splitVerbFeature          // Statistical options that end inside a verb group
	confidenceFeature         // Source words under preferred candidates, times the grammar's confidence
	confidentLengthFeature    // Target characters, times the grammar's confidence
	firstGrammarFeature
	featureCount = firstGrammarFeature + 2*int(grammar.CandidateKindCount)
)

func getGrammarFeature(kind grammar.CandidateKind, isPreferred bool) int {
	if isPreferred {
		return firstGrammarFeature + 2*int(kind)
	}
	return firstGrammarFeature + 2*int(kind) + 1
}

// Vector holds one value or weight per feature. The language model's weight is fixed at 1.
type Vector [featureCount]float32

// listFeatureNames returns each feature's name in the weights file.
func listFeatureNames() [featureCount]string {
	names := [featureCount]string{
		phrasetable.ForwardProbability:      "forward_probability",
		phrasetable.BackwardProbability:     "backward_probability",
		phrasetable.ForwardLexicalWeight:    "forward_lexical_weight",
		phrasetable.BackwardLexicalWeight:   "backward_lexical_weight",
		phrasetable.ConversationProbability: "conversation_probability",
		phrasetable.InverseCount:            "inverse_count",
		phrasetable.CognateOverlap:          "cognate_overlap",
		phrasetable.ExpectedOverlap:         "expected_overlap",
		phrasetable.UnalignedSourceCount:    "unaligned_source_count",
		phrasetable.UnalignedTargetCount:    "unaligned_target_count",
		candidateCountFeature:               "candidate_count",
		wordCountFeature:                    "word_count",
		suffixCountFeature:                  "suffix_count",
		characterCountFeature:               "character_count",
		unknownTargetFeature:                "unknown_target",
		cognateFeature:                      "cognate",
		unsplitCognateFeature:               "cognate_unsplit",
		cognateProbabilityFeature:           "cognate_probability",
		unattestedFeature:                   "grammar_unattested",
		unattestedLengthFeature:             "grammar_unattested_length",
		splitVerbFeature:                    "grammar_split_verb",
		confidentLengthFeature:              "grammar_confident_length",
		confidenceFeature:                   "grammar_confidence",
	}
	for kind := range grammar.CandidateKindCount {
		names[getGrammarFeature(kind, true)] = "grammar_preferred_" + kind.String()
		names[getGrammarFeature(kind, false)] = "grammar_alternative_" + kind.String()
	}
	return names
}

// ComputeDotProduct returns the sum of the products of the elements of the two vectors.
func (vector *Vector) ComputeDotProduct(other *Vector) float32 {
	var sum float32
	for index := range vector {
		sum += vector[index] * other[index]
	}
	return sum
}

// AddScaled adds other multiplied by factor.
func (vector *Vector) AddScaled(other *Vector, factor float32) {
	for index := range vector {
		vector[index] += factor * other[index]
	}
}
