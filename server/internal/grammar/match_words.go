package grammar

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
	"mitthu/server/internal/selection"
)

// matchWords adds a match for each lexicon entry, other than a verb, that starts at start.
func (parsed *sentence) matchWords(start int) {
	first := start
	if parsed.findCircumpositions(start) != nil {
		first++
	}
	node := &parsed.source.Readings
	for index := first; index < len(parsed.words) && node != nil; index++ {
		word := parsed.words[index]
		if word == hyphen && index > first && parsed.words[index-1] != hyphen {
			continue
		}
		for _, suffix := range parsed.postpositions.suffixes {
			if stem, hasSuffix := cutSuffix(word, suffix[len(suffixMark):]); hasSuffix {
				for _, reading := range node.Child(stem).Values() {
					parsed.addWordMatch(start, index+1, reading, suffix)
				}
			}
		}
		node = node.Child(word)
		for _, reading := range node.Values() {
			parsed.addWordMatch(start, index+1, reading, "")
		}
	}
}

// cutSuffix is like strings.CutSuffix, but an initial એ also matches its vowel sign.
func cutSuffix(word, suffix string) (string, bool) {
	rest, startsWithVowel := strings.CutPrefix(suffix, "એ")
	stem, hasSuffix := strings.CutSuffix(word, rest)
	if !hasSuffix || !startsWithVowel {
		return stem, hasSuffix
	}
	if consonantStem, hasSign := strings.CutSuffix(stem, "ે"); hasSign {
		return consonantStem, true
	}
	return strings.CutSuffix(stem, "એ")
}

// findCircumpositions returns the postpositions that have the word at index before their noun, or nil.
func (parsed *sentence) findCircumpositions(index int) *morphology.WordTrie[postpositionMatch] {
	return parsed.postpositions.matches.Child(parsed.words[index]).Child(hostMark)
}

// addWordMatch adds a match for reading with its postposition. suffix is a case suffix that was
// removed from the last word, or "".
func (parsed *sentence) addWordMatch(start, end int, reading morphology.Reading, suffix string) {
	match := unit{start: start, end: end, headword: reading.Headword, Sense: reading.Senses[0]}
	match.formAgreement = reading.Agreement.Narrow(reading.FormAgreement)
	isFusedCase := reading.Category != morphology.Base && reading.Category != morphology.ObliqueStem
	switch {
	case match.is(morphology.Verb), match.is(morphology.Particle) && match.hasTag(morphology.QuestionTag):
		return
	case isFusedCase && suffix != "":
		// ખૂણેથી has a second suffix after the locative.
		match.score = suffixSplitScore + rareWordScore
		suffix = parsed.source.CaseMarkers.Inflect(reading.Category, reading.FormAgreement) + suffix[len(suffixMark):]
	case match.hasTag(morphology.StandaloneTag) && !parsed.isDelimited(&match):
		return
	case suffix != "":
		match.score = suffixSplitScore
	case isFusedCase:
		suffix = parsed.source.CaseMarkers.Inflect(reading.Category, reading.FormAgreement)
		if match.is(morphology.Pronoun) {
			match.formAgreement = reading.Agreement
		} else {
			match.score = suffixSplitScore + rareWordScore
		}
	}

	marked := match
	if !match.is(morphology.Conjunction) && !match.is(morphology.Particle) && !match.is(morphology.Phrase) {
		parsed.attachPostposition(&marked, suffix)
	}
	isPronounHomograph := match.is(morphology.Determiner) && parsed.findReading(start, morphology.Pronoun) != nil
	// Some postpositions are also adverbs: બેગ સાથે રાખો, રોજ સાથે જમો.
	isBeforeAdverb := suffix == "" && parsed.findReading(end, morphology.Adverb) != nil
	if match.hasTag(morphology.AdverbialTag) {
		// Before a postposition, अगले महीने is a determiner and a noun.
		if suffix == "" && (marked.postpositions == nil || isBeforeAdverb || end == start+1) {
			parsed.addMatch(match)
		}
		return
	}
	isAdverbPair := isBeforeAdverb && match.is(morphology.Adverb) && !match.hasTag(morphology.TimeTag)
	if marked.postpositions != nil && !isPronounHomograph && !isAdverbPair {
		parsed.addMatch(marked)
	}
	if (marked.postpositions == nil || isBeforeAdverb) && suffix == "" && reading.Category != morphology.ObliqueStem {
		parsed.addMatch(match)
	}
}

// attachPostposition extends host over the longest postposition that follows it.
func (parsed *sentence) attachPostposition(host *unit, suffix string) {
	node, end := parsed.findCircumpositions(host.start), host.end
	switch {
	case node != nil && end > host.start+1:
	case suffix != "":
		node = parsed.postpositions.matches.Child(suffix)
	default:
		if parsed.getWord(end) == hyphen {
			end++
		}
		if node = parsed.findPostpositions(end); node == nil || parsed.isPerfectiveVerb(end) {
			return
		}
		end++
	}
	for ; node != nil; node, end = node.Child(parsed.getWord(end)), end+1 {
		first := slices.IndexFunc(node.Values(), func(match postpositionMatch) bool { return parsed.allowsHost(match.rule, host) })
		if first >= 0 {
			host.postpositions, host.end = node.Values()[first:], end
		}
	}
}

// findPostpositions returns the postpositions that start with the word at index, or nil. After a
// number, symbol or Latin word, a Gujarati suffix is a token of its own: 2020માં.
func (parsed *sentence) findPostpositions(index int) *morphology.WordTrie[postpositionMatch] {
	node := parsed.postpositions.matches.Child(parsed.getWord(index))
	if node == nil && !parsed.isSourceWord(index-1) {
		return parsed.postpositions.matches.Child(suffixMark + parsed.getWord(index))
	}
	return node
}

// endsMarkedPhrase reports whether the symbol at index closes a noun phrase that has a
// postposition: 50% की, (BJP) ने.
func (parsed *sentence) endsMarkedPhrase(index int) bool {
	const closingSymbols = `%)]*"'”’`
	return strings.Contains(closingSymbols, parsed.words[index]) && !parsed.isPunctuation(index-1) && parsed.findPostpositions(index+1) != nil
}

func (parsed *sentence) allowsHost(rule *postpositionRule, host *unit) bool {
	return len(rule.host) == 0 || slices.ContainsFunc(rule.host, func(cue string) bool { return parsed.matchesCue(host, cue) })
}

// isPerfectiveVerb reports whether a word that can be a postposition, such as की, is here the verb
// of its clause: it has an auxiliary, or the clause has an ergative subject.
func (parsed *sentence) isPerfectiveVerb(index int) bool {
	matchCount := len(parsed.matches)
	parsed.matchSimpleVerbs(index)
	verbs := parsed.matches[matchCount:]
	parsed.matches = parsed.matches[:matchCount]

	for verbIndex := range verbs {
		verb := &verbs[verbIndex]
		if verb.isFiniteVerb() && (verb.auxiliaries != nil || parsed.isClauseBoundary(verb.end) && parsed.hasInOpenClause(isErgative)) {
			return true
		}
	}
	return false
}

func isErgative(candidate *unit) bool {
	return candidate.getSourcePostposition().isCase(morphology.ErgativeCase)
}

func isSubordinator(candidate *unit) bool {
	return candidate.is(morphology.Conjunction) && candidate.hasTag(morphology.RelativeTag)
}

var (
	punctuationLexeme = &morphology.Lexeme{PartOfSpeech: punctuation, Agreement: morphology.AnyAgreement}
	unknownLexeme     = &morphology.Lexeme{PartOfSpeech: morphology.Name, Agreement: morphology.ThirdPerson, Class: selection.NewFeature("unknown")}
	// The tables refer to any number in digits by the cue "0".
	numberLexeme    = &morphology.Lexeme{Key: "0", PartOfSpeech: morphology.Numeral, Agreement: morphology.AnyAgreement}
	numberOneLexeme = &morphology.Lexeme{PartOfSpeech: morphology.Numeral, Agreement: morphology.Singular}
)

// matchUnknownToken adds a match for a token that is not in the lexicon. A word is taken as a name.
func (parsed *sentence) matchUnknownToken(index int) {
	stem, suffix := parsed.words[index], ""
	lexeme := unknownLexeme
	switch first, _ := utf8.DecodeRuneInString(stem); {
	case parsed.isPunctuation(index) && !parsed.endsMarkedPhrase(index):
		lexeme = punctuationLexeme
	case stem == "1" || stem == "१" || stem == "૧":
		lexeme = numberOneLexeme
	case unicode.IsDigit(first):
		lexeme = numberLexeme
	case parsed.from == indic.Gujarati:
		if stem, suffix = parsed.fallback.SplitSuffix(stem); suffix != "" {
			suffix = suffixMark + suffix
		}
		lexeme = classifyName(stem)
	}
	match := unit{start: index, end: index + 1, formAgreement: lexeme.Agreement}
	match.Sense = morphology.Sense{Source: lexeme, Target: lexeme}
	if lexeme != punctuationLexeme {
		parsed.attachPostposition(&match, suffix)
	}
	if match.postpositions != nil {
		if parsed.isSourceWord(index) {
			stem = parsed.fallback.TranslateWord(stem)
		}
		target := *lexeme
		target.Paradigm = morphology.NewInvariableParadigm(stem)
		match.Target = &target
	}
	parsed.addMatch(match)
}

// gendersByTitle holds the titles that Gujarati joins to a personal name.
var gendersByTitle = map[string]morphology.Agreement{"ભાઈ": morphology.Masculine, "બેન": morphology.Feminine, "બહેન": morphology.Feminine}

// classifyName returns an honorific person if the unknown word ends in a title, and otherwise unknownLexeme.
func classifyName(word string) *morphology.Lexeme {
	for title, gender := range gendersByTitle {
		if strings.HasSuffix(word, title) {
			person := *unknownLexeme
			person.Tags, person.Agreement = morphology.PersonTag|morphology.HonorificTag, gender&morphology.ThirdPerson
			return &person
		}
	}
	return unknownLexeme
}

func (parsed *sentence) addMatch(match unit) {
	if match.postpositions != nil {
		match.formAgreement = match.formAgreement.Narrow(morphology.Oblique)
	}
	match.agreement = match.formAgreement
	parsed.matches = append(parsed.matches, match)
}
