package grammar

import (
	"fmt"
	"io/fs"
	"strings"

	"mitthu/server/internal/morphology"
	"mitthu/server/internal/selection"
	"mitthu/server/internal/table"
)

// constructionTags is a set of syntactic properties of a verb construction.
type constructionTags uint32

const (
	perfectiveTag  constructionTags = 1 << iota // The subject of a transitive verb is ergative.
	transitiveTag                               // An auxiliary that makes the group transitive.
	obligationTag                               // The subject is dative in Hindi, agentive in Gujarati.
	experiencerTag                              // Like obligationTag, but Gujarati nouns are dative.
	copulaTag                                   // Links the subject to a predicate.
	imperativeTag                               // The implied subject is the addressee.
	hortativeTag                                // A plural form with no subject is in the first person.
	separableTag                                // An auxiliary that takes the negator directly: जाना नहीं चाहता.
	stativeTag                                  // An auxiliary or participle that describes a state.
	passiveTag                                  // An auxiliary that makes the object the subject.
	pastTag                                     // Past time reference.
	futureTag                                   // Future time reference.
	nonfiniteTag                                // Does not end a clause.
	attributiveTag                              // Modifies the following noun, and applies only before one.
	purposiveTag                                // Can state the purpose of a verb of motion.
	genitiveTag                                 // Agrees with a noun that need not follow directly.
	nominalTag                                  // An infinitive that, as a subject, passes its object's agreement to the predicate.
	finalTag                                    // Applies only at the end of a clause.
	conjoinedTag                                // Applies only before "and" with a second stem, whose auxiliary it shares.
	medialTag                                   // Never applies at the end of a clause.
)

var constructionTagsByName = map[string]constructionTags{
	"perfective": perfectiveTag, "transitive": transitiveTag, "obligation": obligationTag,
	"experiencer": experiencerTag, "copula": copulaTag, "imperative": imperativeTag, "past": pastTag,
	"future": futureTag, "nonfinite": nonfiniteTag, "attributive": attributiveTag, "final": finalTag,
	"medial": medialTag, "conjoined": conjoinedTag, "passive": passiveTag, "purposive": purposiveTag,
	"separable": separableTag, "stative": stativeTag, "hortative": hortativeTag, "nominal": nominalTag,
	"genitive": genitiveTag,
}

// construction is a row of the auxiliary or tense table.
type construction struct {
	id             selection.Feature
	source, target verbPattern
	tags           constructionTags
	context        []string
	// rank is the position in the table. Of two equally good matches, the earlier one wins.
	rank int
}

// constructionTable groups constructions by the category that they require of the source verb.
// Those with no open verb, such as the copula, have the key "".
type constructionTable map[morphology.Category][]*construction

// verbPattern is one language's side of a construction.
type verbPattern struct {
	slots []slot
	// negator is the category of the pattern's negative word, or "" if it is affirmative.
	negator morphology.Category
	// auxiliary is the verb that the next construction inflects; nil in a tense.
	auxiliary morphology.Paradigm
}

// slot is one word of a verbPattern.
type slot struct {
	paradigm  morphology.Paradigm // nil for the open verb.
	category  morphology.Category
	agreement morphology.Agreement // Zero unless the pattern fixes it.
	isNegator bool
}

func (rules *direction) loadConstructions(files fs.FS, path string) (constructionTable, error) {
	constructions, rank := constructionTable{}, 0
	err := rules.readRules(files, path, func(row table.Row, source, target string) (err error) {
		rank++
		rule := &construction{id: selection.NewFeature(source, target, row.Get("tags")), context: parseCues(row.Get("context")), rank: rank}
		if rule.source, err = parseVerbPattern(source, rules.source); err != nil {
			return err
		}
		if rule.target, err = parseVerbPattern(target, rules.target); err != nil {
			return err
		}
		for name := range strings.FieldsSeq(row.Get("tags")) {
			if constructionTagsByName[name] == 0 {
				return fmt.Errorf("unknown tag %q", name)
			}
			rule.tags |= constructionTagsByName[name]
		}
		category := rule.source.getOpenCategory()
		constructions[category] = append(constructions[category], rule)
		return nil
	})
	return constructions, err
}

func collectSourceWords(constructions []*construction) map[string]bool {
	words := map[string]bool{}
	for _, rule := range constructions {
		for _, slot := range rule.source.slots {
			for _, form := range slot.paradigm {
				words[form.Key] = true
			}
		}
	}
	return words
}

func (pattern verbPattern) getOpenCategory() morphology.Category {
	for _, slot := range pattern.slots {
		if slot.paradigm == nil {
			return slot.category
		}
	}
	return ""
}

// parseVerbPattern parses space-separated items of these shapes:
//
//	V:category[:agreement]      the open verb
//	lemma:category[:agreement]  a fixed verb
//	lemma:*                     the auxiliary that the next construction inflects
//	word, word~                 a literal
func parseVerbPattern(notation string, dictionary *morphology.Dictionary) (pattern verbPattern, err error) {
	for item := range strings.FieldsSeq(notation) {
		parsed := slot{paradigm: parseLiteral(item, dictionary), category: morphology.Base}
		if strings.Contains(item, ":") {
			if parsed, err = parseVerbSlot(item, dictionary); err != nil {
				return pattern, err
			}
		}
		if parsed.category == "*" {
			pattern.auxiliary = parsed.paradigm
			continue
		}
		if parsed.paradigm != nil && findNegator(dictionary.FindReadings(parsed.paradigm[0].Key)) != nil {
			parsed.isNegator, pattern.negator = true, parsed.category
		}
		pattern.slots = append(pattern.slots, parsed)
	}
	return pattern, nil
}

func parseVerbSlot(item string, dictionary *morphology.Dictionary) (parsed slot, err error) {
	fields := strings.Split(item, ":")
	parsed.category = morphology.Category(fields[1])
	if len(fields) > 2 {
		if parsed.agreement, err = morphology.ParseAgreement(fields[2]); err != nil {
			return parsed, err
		}
	}
	if fields[0] == "V" {
		return parsed, nil
	}
	verb := dictionary.FindHeadword(fields[0], morphology.Verb)
	if verb == nil {
		return parsed, fmt.Errorf("verb %q is not in the lexicon", fields[0])
	}
	parsed.paradigm = verb.Paradigm
	if parsed.category != "*" {
		if parsed.paradigm = verb.Paradigm.FilterCategory(parsed.category); parsed.paradigm == nil {
			return parsed, fmt.Errorf("verb %q has no category %q", fields[0], parsed.category)
		}
	}
	return parsed, nil
}
