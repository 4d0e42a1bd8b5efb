// Package morphology loads the bilingual lexicon and inflects its words from declarative tables.
package morphology

import (
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

// Sense is one lexicon row, seen from the source language.
type Sense struct {
	Source, Target *Lexeme
	// IsDefault reports whether this is the translation to use when no context cue selects another.
	IsDefault bool
	// IsReversible reports whether it is also the default in the other direction, as common words are.
	IsReversible bool
	// Context lists the folded cues that select this sense when they occur nearby.
	Context []string
}

// Lexicon holds the dictionary of each source language. It is immutable after loading.
type Lexicon map[indic.Language]*Dictionary

// LoadLexicon reads lexicon/*.tsv and the inflection tables from files.
func LoadLexicon(files fs.FS) (Lexicon, error) {
	lexicon := Lexicon{}
	for _, language := range []indic.Language{indic.Hindi, indic.Gujarati} {
		inflector, err := LoadInflector(files, language)
		if err != nil {
			return nil, err
		}
		lexicon[language] = newDictionary(inflector)
	}
	paths, err := fs.Glob(files, "lexicon/*.tsv")
	if err != nil {
		return nil, err
	}
	for _, path := range paths {
		if err := table.ReadRows(files, path, lexicon.addRow); err != nil {
			return nil, err
		}
	}
	if err := lexicon.derivePassives(); err != nil {
		return nil, err
	}
	for _, dictionary := range lexicon {
		dictionary.indexForms()
	}
	return lexicon, nil
}

func (lexicon Lexicon) addRow(row table.Row) error {
	partOfSpeech := PartOfSpeech(row.Get("part_of_speech"))
	hindi, err := lexicon[indic.Hindi].buildLexeme(row.Get("hindi"), partOfSpeech, row.Get("hindi_tags"))
	if err != nil {
		return err
	}
	gujarati, err := lexicon[indic.Gujarati].buildLexeme(row.Get("gujarati"), partOfSpeech, row.Get("gujarati_tags"))
	if err != nil {
		return err
	}
	gujarati.Tags |= hindi.Tags & semanticTags

	preferredFor := row.Get("preferred_for")
	if !slices.Contains([]string{"", "hi", "gu", "none"}, preferredFor) {
		return fmt.Errorf("preferred_for is %q; expected hi, gu, none or an empty cell", preferredFor)
	}
	context := strings.Fields(indic.FoldWord(row.Get("context")))
	isReversible := preferredFor == ""
	lexicon[indic.Hindi].addSense(Sense{hindi, gujarati, isReversible || preferredFor == "hi", isReversible, context})
	lexicon[indic.Gujarati].addSense(Sense{gujarati, hindi, isReversible || preferredFor == "gu", isReversible, context})
	return nil
}

// derivePassives adds the synthetic passive of each Gujarati verb, unless the lexicon lists it:
// from લખવું and लिखना, it derives લખાવું and लिखा जाना.
func (lexicon Lexicon) derivePassives() error {
	hindi, gujarati := lexicon[indic.Hindi], lexicon[indic.Gujarati]
	for _, active := range gujarati.Headwords {
		lemma, translation := active.Paradigm.Inflect(Passive, AnyAgreement), active.Senses[0].Target
		if lemma == "" || active.Complement != nil || translation.Complement != nil || gujarati.FindHeadword(lemma, Verb) != nil {
			continue
		}
		source, err := gujarati.buildLexeme(lemma, Verb, "derived")
		if err != nil {
			return err
		}
		target, err := hindi.buildLexeme(translation.Paradigm.Inflect(Passive, AnyAgreement)+" जाना", Verb, "adjective")
		if err != nil {
			return err
		}
		source.Tags |= active.Tags & semanticTags
		gujarati.addSense(Sense{Source: source, Target: target, IsDefault: true})
	}
	return nil
}
