package morphology

import "slices"

// Category names a group of forms that differ only in agreement. The inflection tables define the
// categories; these are the ones that code refers to.
type Category string

// Categories of nominals.
const (
	Base         Category = "base"
	ObliqueStem  Category = "oblique"
	LocativeCase Category = "locative"
	ErgativeCase Category = "ergative"
	DativeCase   Category = "dative"
	GenitiveCase Category = "genitive"
	AblativeCase Category = "ablative"
	InessiveCase Category = "inessive"
)

// Passive is the Hindi participle before जाना, or the infinitive of the Gujarati passive in -ા.
const Passive Category = "passive"

// Form is one inflected form.
type Form struct {
	Text      string // Standard spelling.
	Key       string // Text folded for lookup.
	Category  Category
	Agreement Agreement
}

// Paradigm lists the forms of a word. Where several forms fit, the first is the standard one and
// the others are variants that are only recognized.
type Paradigm []Form

// Inflect returns the standard form for category and agreement, or "" if there is none.
func (paradigm Paradigm) Inflect(category Category, agreement Agreement) string {
	for index := range paradigm {
		if form := &paradigm[index]; form.Agreement.Allows(agreement) && form.Category == category {
			return form.Text
		}
	}
	return ""
}

// FindAgreement returns every combination that the folded word can express in category, or zero.
func (paradigm Paradigm) FindAgreement(key string, category Category) Agreement {
	var agreement Agreement
	for index := range paradigm {
		if form := &paradigm[index]; form.Key == key && form.Category == category {
			agreement |= form.Agreement
		}
	}
	return agreement
}

// FilterCategory returns the forms of one category.
func (paradigm Paradigm) FilterCategory(category Category) Paradigm {
	var forms Paradigm
	for _, form := range paradigm {
		if form.Category == category {
			forms = append(forms, form)
		}
	}
	return forms
}

// MergeSyncreticForms returns one form per spelling and category, with the union of their agreements.
// The forms of a category must be adjacent.
func (paradigm Paradigm) MergeSyncreticForms() Paradigm {
	merged := make(Paradigm, 0, len(paradigm))
	categoryStart := 0
	for index, form := range paradigm {
		if index > 0 && form.Category != paradigm[index-1].Category {
			categoryStart = len(merged)
		}
		siblings := merged[categoryStart:]
		if match := slices.IndexFunc(siblings, func(sibling Form) bool { return sibling.Key == form.Key }); match >= 0 {
			siblings[match].Agreement |= form.Agreement
		} else {
			merged = append(merged, form)
		}
	}
	return merged
}
