package morphology

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"mitthu/server/internal/indic"
)

// Headword groups the senses of one lemma in one part of speech. The default sense is first, and
// the embedded Lexeme is its source side.
type Headword struct {
	*Lexeme
	Senses []Sense
}

// Reading is one analysis of an inflected form.
type Reading struct {
	*Headword
	Category      Category
	FormAgreement Agreement
}

// Dictionary finds the headwords of one language by their inflected forms.
type Dictionary struct {
	*Inflector
	Headwords []*Headword
	// Readings is keyed by the folded words of each form, without hyphens.
	Readings WordTrie[Reading]
	// ComplexVerbs holds the multi-word verbs, keyed by the folded words of their complement.
	ComplexVerbs WordTrie[*Headword]

	headwordsByLemma map[lemmaKey]*Headword
	paradigms        map[paradigmKey]Paradigm
}

type lemmaKey struct {
	key          string
	partOfSpeech PartOfSpeech
}

type paradigmKey struct {
	lemma        string
	partOfSpeech PartOfSpeech
	inherent     Agreement
	tags         Tags
}

func newDictionary(inflector *Inflector) *Dictionary {
	return &Dictionary{
		Inflector:        inflector,
		headwordsByLemma: map[lemmaKey]*Headword{},
		paradigms:        map[paradigmKey]Paradigm{},
	}
}

// FindReadings returns the analyses of one folded word.
func (dictionary *Dictionary) FindReadings(key string) []Reading {
	return dictionary.Readings.Child(key).Values()
}

// FindHeadword returns the headword of lemma, or nil.
func (dictionary *Dictionary) FindHeadword(lemma string, partOfSpeech PartOfSpeech) *Headword {
	return dictionary.headwordsByLemma[lemmaKey{indic.FoldWord(lemma), partOfSpeech}]
}

func (dictionary *Dictionary) buildLexeme(lemma string, partOfSpeech PartOfSpeech, tags string) (*Lexeme, error) {
	if lemma == "" {
		return nil, errors.New("lemma is empty")
	}
	lexeme := &Lexeme{Lemma: lemma, Key: indic.FoldWord(lemma), PartOfSpeech: partOfSpeech}
	if err := lexeme.parseTags(tags); err != nil {
		return nil, err
	}
	lastSpace := strings.LastIndexByte(lemma, ' ')
	if partOfSpeech != Verb && lexeme.HasTag(AdjectiveTag) && lastSpace >= 0 {
		lexeme.Paradigm = dictionary.buildPhraseParadigm(lemma[:lastSpace], lemma[lastSpace+1:], lexeme)
		return lexeme, nil
	}
	if partOfSpeech != Verb {
		lexeme.Paradigm = dictionary.getParadigm(paradigmKey{lemma, partOfSpeech, lexeme.Agreement, lexeme.Tags & InvariableTag})
		return lexeme, nil
	}

	lexeme.Paradigm = dictionary.getParadigm(paradigmKey{lemma[lastSpace+1:], Verb, AnyAgreement, 0})
	if lexeme.Paradigm[0].Category == Base {
		return nil, fmt.Errorf("verb %q does not end in an infinitive", lemma)
	}
	switch {
	case lastSpace < 0:
	case lexeme.HasTag(AdjectiveTag):
		lexeme.Complement = dictionary.getParadigm(paradigmKey{lemma[:lastSpace], Adjective, AnyAgreement, 0})
	default:
		lexeme.Complement = NewInvariableParadigm(lemma[:lastSpace])
	}
	return lexeme, nil
}

// buildPhraseParadigm inflects a lemma whose modifier agrees with its head: नया साल, नए साल.
func (dictionary *Dictionary) buildPhraseParadigm(modifier, head string, lexeme *Lexeme) Paradigm {
	if stem, isMasculine := strings.CutSuffix(modifier, "ો"); isMasculine {
		modifier = stem + "ું" // The citation form of a Gujarati adjective is neuter.
	}
	modifierForms := dictionary.BuildParadigm(modifier, Adjective, AnyAgreement, 0)
	var paradigm Paradigm
	for _, headForm := range dictionary.BuildParadigm(head, lexeme.PartOfSpeech, lexeme.Agreement, lexeme.Tags) {
		for _, modifierForm := range modifierForms.FilterCategory(Base) {
			if agreement := lexeme.Agreement & headForm.Agreement & modifierForm.Agreement; agreement != 0 {
				paradigm = append(paradigm, NewForm(modifierForm.Text+" "+headForm.Text, headForm.Category, agreement))
			}
		}
	}
	return paradigm
}

// getParadigm builds a paradigm once for all the rows that share it.
func (dictionary *Dictionary) getParadigm(key paradigmKey) Paradigm {
	paradigm, exists := dictionary.paradigms[key]
	if !exists {
		paradigm = dictionary.BuildParadigm(key.lemma, key.partOfSpeech, key.inherent, key.tags)
		dictionary.paradigms[key] = paradigm
	}
	return paradigm
}

func (dictionary *Dictionary) addSense(sense Sense) {
	key := lemmaKey{sense.Source.Key, sense.Source.PartOfSpeech}
	headword := dictionary.headwordsByLemma[key]
	if headword == nil {
		headword = &Headword{}
		dictionary.headwordsByLemma[key] = headword
		dictionary.Headwords = append(dictionary.Headwords, headword)
	}
	if sense.IsDefault {
		headword.Senses = slices.Insert(headword.Senses, 0, sense)
	} else {
		headword.Senses = append(headword.Senses, sense)
	}
	headword.Lexeme = headword.Senses[0].Source
}

func (dictionary *Dictionary) indexForms() {
	for _, headword := range dictionary.Headwords {
		if headword.Complement != nil {
			for _, form := range headword.Complement.MergeSyncreticForms() {
				dictionary.ComplexVerbs.Insert(splitKey(form.Key), headword)
			}
			continue
		}
		for _, form := range headword.Paradigm.MergeSyncreticForms() {
			dictionary.Readings.Insert(splitKey(form.Key), Reading{headword, form.Category, form.Agreement})
		}
	}
}

func splitKey(key string) []string {
	return strings.Split(strings.ReplaceAll(key, "-", " "), " ")
}
