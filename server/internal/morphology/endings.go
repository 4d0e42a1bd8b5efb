package morphology

import (
	"fmt"
	"strings"

	"mitthu/server/internal/indic"
)

// ending is a string that, appended to a stem, expresses an agreement.
type ending struct {
	text      string
	agreement Agreement
	// baseCategory, if set, makes the ending attach to that category's forms instead of the stem.
	baseCategory Category
}

// parseEndings parses a space-separated list whose items have one of three shapes:
//
//	m.pl=ए/ये            an agreement, its ending, and optional variant spellings
//	त+participial        an affix followed by each ending of a named set
//	@subjunctive+future  each form of an earlier category followed by a named set
func (inflector *Inflector) parseEndings(notation string) ([]ending, error) {
	var endings []ending
	for item := range strings.FieldsSeq(notation) {
		parseItem := parseLiteralEndings
		if strings.Contains(item, "+") {
			parseItem = inflector.expandEndingSet
		}
		parsed, err := parseItem(item)
		if err != nil {
			return nil, err
		}
		endings = append(endings, parsed...)
	}
	return endings, nil
}

func parseLiteralEndings(item string) ([]ending, error) {
	notation, spellings, _ := strings.Cut(item, "=")
	agreement, err := ParseAgreement(notation)
	if err != nil {
		return nil, err
	}
	var endings []ending
	for text := range strings.SplitSeq(spellings, "/") {
		endings = append(endings, ending{text: text, agreement: agreement})
	}
	return endings, nil
}

func (inflector *Inflector) expandEndingSet(item string) ([]ending, error) {
	affix, setName, _ := strings.Cut(item, "+")
	set, exists := inflector.endingSets[setName]
	if !exists {
		return nil, fmt.Errorf("unknown ending set %q", setName)
	}
	endings := make([]ending, 0, len(set))
	for _, member := range set {
		if category, isCategory := strings.CutPrefix(affix, "@"); isCategory {
			member.baseCategory = Category(category)
		} else {
			member.text = affix + member.text
		}
		endings = append(endings, member)
	}
	return endings, nil
}

// appendForms adds to paradigm the forms that endings make from stem.
func appendForms(paradigm Paradigm, stem string, category Category, endings []ending) Paradigm {
	for _, ending := range endings {
		bases := Paradigm{{Text: stem, Agreement: AnyAgreement}}
		if ending.baseCategory != "" {
			bases = paradigm.FilterCategory(ending.baseCategory)
		}
		for _, base := range bases {
			if agreement := base.Agreement & ending.agreement; agreement != 0 {
				paradigm = append(paradigm, NewForm(base.Text+ending.text, category, agreement))
			}
		}
	}
	return paradigm
}

// NewForm returns a form with its lookup key.
func NewForm(text string, category Category, agreement Agreement) Form {
	return Form{Text: text, Key: indic.FoldWord(text), Category: category, Agreement: agreement}
}

// NewInvariableParadigm returns the paradigm of a word that has only one form.
func NewInvariableParadigm(text string) Paradigm {
	return Paradigm{NewForm(text, Base, AnyAgreement)}
}
