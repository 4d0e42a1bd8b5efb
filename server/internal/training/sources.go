// Package training builds the built-in model from a corpus and tunes its weights. It is
// deterministic: equal inputs give equal files.
package training

// sourceRule says how to use the corpus files that match pattern.
type sourceRule struct {
	pattern string
	// translationWeight scales the counts of phrase pairs, and languageWeight those of n-grams.
	translationWeight, languageWeight float32
	// isConversational marks text in the register of everyday speech.
	isConversational bool
	// isWordList marks entries that are not sentences.
	isWordList bool
	// hasStandardSpelling marks text whose spelling outranks the corpus majority.
	hasStandardSpelling bool
}

// In each list, a file takes the first rule that it matches.
var (
	pairRules = []sourceRule{
		{pattern: "parallel/indicvoices-everyday.tsv*", translationWeight: 1.5, languageWeight: 2, isConversational: true},
		{pattern: "parallel/indicvoices-questions.tsv*", translationWeight: 2, languageWeight: 2, isConversational: true},
		{pattern: "parallel/storyweaver-pb.tsv*", translationWeight: 1, languageWeight: 2, isConversational: true},
		{pattern: "parallel/indicvoices-templates.tsv*", translationWeight: 0.2},
		{pattern: "parallel/*.tsv*", translationWeight: 1, languageWeight: 1},
		{pattern: "localization/*.tsv*", translationWeight: 0.3, languageWeight: 0.3},
		{pattern: "lexicon/numbers.tsv*", translationWeight: 3, isWordList: true},
		{pattern: "lexicon/wiktionary-pivot.tsv*", translationWeight: 0.3, isWordList: true},
		{pattern: "lexicon/*.tsv*", translationWeight: 1, isWordList: true},
	}
	monolingualRules = []sourceRule{
		{pattern: "monolingual/*-dialogues.*", languageWeight: 0.5},
		{pattern: "monolingual/premchand.*", languageWeight: 0.5},
		{pattern: "monolingual/*", languageWeight: 1},
	}
	// The weights of frequency lists bring their counts to the scale of the other text.
	frequencyRules = []sourceRule{
		{pattern: "frequency/*grams.hi.tsv*", languageWeight: 0.02},
		{pattern: "frequency/*grams.gu.tsv*", languageWeight: 0.1},
		{pattern: "frequency/tesseract-zipf.*", languageWeight: 0.05},
		{pattern: "frequency/*", languageWeight: 0.2},
	}

	// These two are relative to the project's data directory.
	everydayRule = sourceRule{pattern: "everyday/*.tsv", translationWeight: 4, languageWeight: 5, isConversational: true, hasStandardSpelling: true}
	lexiconRule  = sourceRule{pattern: "lexicon/*.tsv", translationWeight: 2, isWordList: true, hasStandardSpelling: true}
)
