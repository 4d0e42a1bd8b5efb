package morphology

import (
	"io/fs"
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

// Inflector builds the paradigms of one language from the inflection tables.
type Inflector struct {
	// CaseMarkers holds, by case, the postpositions that pronouns fuse with.
	CaseMarkers Paradigm

	endingSets     map[string][]ending
	classes        map[PartOfSpeech][]inflectionClass
	irregularForms map[string][]inflectionClass
	pronouns       map[string]Paradigm
}

// inflectionClass gives the endings of one category for the lemmas that meet its conditions.
type inflectionClass struct {
	inherent    Agreement // The gender or number that the lemma must have.
	stemFinal   string    // "vowel", "consonant", or "" for either.
	lemmaEnding string
	category    Category
	endings     []ending
}

// LoadInflector reads the inflection tables of language from the grammar directory of files.
func LoadInflector(files fs.FS, language indic.Language) (*Inflector, error) {
	inflector := &Inflector{
		endingSets:     map[string][]ending{},
		classes:        map[PartOfSpeech][]inflectionClass{},
		irregularForms: map[string][]inflectionClass{},
		pronouns:       map[string]Paradigm{},
	}
	for _, source := range []struct {
		path   string
		addRow func(table.Row, []ending)
	}{
		{"grammar/ending-sets.tsv", inflector.addEndingSet},
		{"grammar/inflection-classes.tsv", inflector.addClass},
		{"grammar/irregular-forms.tsv", inflector.addIrregularForms},
		{"grammar/case-markers.tsv", inflector.addCaseMarker},
		{"grammar/pronouns.tsv", inflector.addPronoun},
	} {
		err := table.ReadRows(files, source.path, func(row table.Row) error {
			if row.Get("language") != string(language) {
				return nil
			}
			endings, err := inflector.parseEndings(row.Get("endings"))
			source.addRow(row, endings)
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	return inflector, nil
}

func (inflector *Inflector) addEndingSet(row table.Row, endings []ending) {
	inflector.endingSets[row.Get("name")] = endings
}

func (inflector *Inflector) addClass(row table.Row, endings []ending) {
	partOfSpeech := PartOfSpeech(row.Get("part_of_speech"))
	inflector.classes[partOfSpeech] = append(inflector.classes[partOfSpeech], inflectionClass{
		inherent:    AnyAgreement.Narrow(agreementsByName[row.Get("inherent")]),
		stemFinal:   row.Get("stem_final"),
		lemmaEnding: row.Get("lemma_ending"),
		category:    Category(row.Get("category")),
		endings:     endings,
	})
}

// addIrregularForms adds a class whose endings replace the whole lemma.
func (inflector *Inflector) addIrregularForms(row table.Row, endings []ending) {
	lemma := row.Get("lemma")
	inflector.irregularForms[lemma] = append(inflector.irregularForms[lemma], inflectionClass{
		inherent:    AnyAgreement,
		lemmaEnding: lemma,
		category:    Category(row.Get("category")),
		endings:     endings,
	})
}

func (inflector *Inflector) addCaseMarker(row table.Row, endings []ending) {
	inflector.CaseMarkers = appendForms(inflector.CaseMarkers, "", Category(row.Get("category")), endings)
}

var pronounCategories = []Category{
	Base, ErgativeCase, DativeCase, LocativeCase, GenitiveCase, AblativeCase, InessiveCase, ObliqueStem,
}

func (inflector *Inflector) addPronoun(row table.Row, _ []ending) {
	var paradigm Paradigm
	for _, category := range pronounCategories {
		for _, text := range strings.FieldsFunc(row.Get(string(category)), func(character rune) bool { return character == '/' }) {
			forms := NewInvariableParadigm(text)
			if category == GenitiveCase {
				forms = inflector.BuildParadigm(text, Adjective, AnyAgreement, 0)
			}
			for _, form := range forms {
				form.Category = category
				paradigm = append(paradigm, form)
			}
		}
	}
	if len(paradigm) > 0 {
		inflector.pronouns[paradigm[0].Text] = paradigm
	}
}

// BuildParadigm returns every form of lemma. For each category, irregular forms take precedence,
// and then the first class that matches.
func (inflector *Inflector) BuildParadigm(lemma string, partOfSpeech PartOfSpeech, inherent Agreement, tags Tags) Paradigm {
	var classes []inflectionClass
	switch partOfSpeech {
	case Pronoun:
		if paradigm, exists := inflector.pronouns[lemma]; exists {
			return paradigm
		}
	case Determiner:
		classes = slices.Concat(inflector.irregularForms[lemma], inflector.classes[Adjective])
	case Noun, Adjective, Adverb, Verb:
		classes = inflector.classes[partOfSpeech]
		if irregular := inflector.irregularForms[lemma]; irregular != nil {
			classes = slices.Concat(irregular, classes)
		}
	}

	var paradigm Paradigm
	var categories []Category
	for _, class := range classes {
		if stem, matches := class.match(lemma, inherent, tags); matches && !slices.Contains(categories, class.category) {
			categories = append(categories, class.category)
			paradigm = appendForms(paradigm, stem, class.category, class.endings)
		}
	}
	if len(paradigm) == 0 {
		return NewInvariableParadigm(lemma)
	}
	return paradigm
}

// match returns the stem of lemma and whether the class applies to it.
func (class inflectionClass) match(lemma string, inherent Agreement, tags Tags) (string, bool) {
	stem, hasEnding := strings.CutSuffix(lemma, class.lemmaEnding)
	if !hasEnding || !inherent.Requires(class.inherent) || (class.lemmaEnding != "" && tags&InvariableTag != 0) {
		return "", false
	}
	if class.stemFinal == "" {
		return stem, true
	}
	last, _ := utf8.DecodeLastRuneInString(indic.FoldWord(stem))
	return stem, indic.IsConsonant(last) == (class.stemFinal == "consonant")
}
