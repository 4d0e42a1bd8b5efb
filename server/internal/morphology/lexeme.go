package morphology

import (
	"fmt"
	"slices"
	"strings"

	"mitthu/server/internal/selection"
)

// PartOfSpeech is the word class of a lexicon row.
type PartOfSpeech string

// The parts of speech. A Phrase is an invariable fixed expression.
const (
	Noun        PartOfSpeech = "noun"
	Name        PartOfSpeech = "name"
	Pronoun     PartOfSpeech = "pronoun"
	Determiner  PartOfSpeech = "determiner"
	Adjective   PartOfSpeech = "adjective"
	Numeral     PartOfSpeech = "numeral"
	Adverb      PartOfSpeech = "adverb"
	Verb        PartOfSpeech = "verb"
	Conjunction PartOfSpeech = "conjunction"
	Particle    PartOfSpeech = "particle"
	Phrase      PartOfSpeech = "phrase"
)

var partsOfSpeech = []PartOfSpeech{
	Noun, Name, Pronoun, Determiner, Adjective, Numeral, Adverb, Verb, Conjunction, Particle, Phrase,
}

// Tags is a set of lexical properties.
type Tags uint32

// The lexical properties.
const (
	PersonTag       Tags = 1 << iota // A human being.
	AnimalTag                        // An animal.
	HonorificTag                     // One person who takes plural agreement.
	EpiceneTag                       // A person of either sex, such as डॉक्टर.
	TimeTag                          // A point or period of time.
	PlaceTag                         // A possible destination.
	UnitTag                          // A unit of measure.
	QuantifierTag                    // Makes a countable noun plural; on an adverb, marks an indefinite argument.
	CoordinatingTag                  // Can join two nouns.
	ReflexiveTag                     // Refers to the subject of its clause.
	RelativeTag                      // Starts a relative clause or its correlative.
	PersonalTag                      // A personal pronoun.
	NegationTag                      // Negates its clause.
	ModalTag                         // The auxiliary of ability.
	MotionTag                        // A verb that takes a destination.
	PreverbalTag                     // A negator that is a question tag when it follows the verb.
	EmphaticTag                      // A particle that can stand inside a noun phrase or verb group.
	DitransitiveTag                  // A verb whose dative argument is a recipient, never its direct object.
	HeadTag                          // A noun that is usually the last part of a compound: नंबर, कार्ड.
	AdverbialTag                     // An adverb that contains a case ending, and so takes no postposition.
	QuestionTag                      // An interrogative determiner, or a particle that ends a yes-or-no question.
	ProhibitiveTag                   // A negator that occurs only in commands.
	AuxiliaryTag                     // A verb that is never the main verb.
	GradableTag                      // An adjective whose ablative argument is a standard of comparison.
	StandaloneTag                    // Applies only as a whole clause.

	PluralTag     // The lemma itself is a plural.
	InvariableTag // Keeps an ending that normally inflects; a Gujarati noun also takes no plural ending.
	MassTag       // Has no plural.
	ErgativeTag   // A verb whose subject is ergative in the perfective.
	AdjectiveTag  // The part of a multi-word lemma before its last word inflects like an adjective.
	DerivedTag    // Derived by rule, so any listed homograph is likelier.

	// semanticTags hold for both sides of a lexicon row.
	semanticTags = PluralTag - 1
)

var tagsByName = map[string]Tags{
	"person": PersonTag, "animal": AnimalTag, "honorific": HonorificTag, "time": TimeTag,
	"place": PlaceTag, "unit": UnitTag, "quantifier": QuantifierTag, "coordinating": CoordinatingTag,
	"reflexive": ReflexiveTag, "negation": NegationTag, "motion": MotionTag, "standalone": StandaloneTag,
	"plural": PluralTag, "invariable": InvariableTag, "mass": MassTag, "ergative": ErgativeTag,
	"adjective": AdjectiveTag, "preverbal": PreverbalTag, "emphatic": EmphaticTag,
	"ditransitive": DitransitiveTag, "head": HeadTag, "personal": PersonalTag, "epicene": EpiceneTag, "modal": ModalTag,
	"relative": RelativeTag, "derived": DerivedTag, "adverbial": AdverbialTag, "question": QuestionTag,
	"prohibitive": ProhibitiveTag, "auxiliary": AuxiliaryTag, "gradable": GradableTag,
}

// FindTag returns the tag with the given name in the tables, or zero.
func FindTag(name string) Tags {
	return tagsByName[name]
}

// Lexeme is one side of a lexicon row.
type Lexeme struct {
	Lemma        string
	Key          string // Lemma folded for lookup.
	PartOfSpeech PartOfSpeech
	Tags         Tags
	// ID identifies the lemma to the selection model, and Class its part of speech with its main tags.
	ID, Class selection.Feature
	// Agreement holds the inherent features of a nominal, or of a multi-word verb's complement.
	Agreement Agreement
	// ObjectMarker is the postposition that a verb requires on its object, if it is unusual.
	ObjectMarker string
	// Complement holds the words before the last one of a multi-word verb.
	Complement Paradigm
	// Paradigm holds the forms of the lemma, or of the last word of a multi-word verb.
	Paradigm Paradigm
}

// HasTag reports whether the lexeme has any of tags.
func (lexeme *Lexeme) HasTag(tags Tags) bool {
	return lexeme.Tags&tags != 0
}

// HasGender reports whether the lexeme, or its complement, has an inherent gender.
func (lexeme *Lexeme) HasGender() bool {
	return lexeme.Agreement.Project(Gender) != AnyAgreement
}

func (lexeme *Lexeme) parseTags(notation string) error {
	if !slices.Contains(partsOfSpeech, lexeme.PartOfSpeech) {
		return fmt.Errorf("unknown part_of_speech %q", lexeme.PartOfSpeech)
	}
	lexeme.Agreement = AnyAgreement
	for name := range strings.FieldsSeq(notation) {
		marker, isObjectMarker := strings.CutPrefix(name, "object=")
		switch {
		case isObjectMarker:
			lexeme.ObjectMarker = marker
		case tagsByName[name] != 0:
			lexeme.Tags |= tagsByName[name]
		case lexeme.Agreement.Allows(agreementsByName[name]):
			lexeme.Agreement &= agreementsByName[name]
		default:
			return fmt.Errorf("lemma %q has the unknown or contradictory tag %q", lexeme.Lemma, name)
		}
	}
	const classTags = PersonTag | TimeTag | PlaceTag | ErgativeTag | MotionTag
	lexeme.ID = selection.NewFeature(lexeme.Key, string(lexeme.PartOfSpeech))
	lexeme.Class = selection.NewFeature(string(lexeme.PartOfSpeech)).Combine(selection.Feature(lexeme.Tags & classTags))
	if lexeme.HasTag(PluralTag) {
		lexeme.Agreement &= Plural
	}
	if lexeme.PartOfSpeech == Noun || lexeme.PartOfSpeech == Name {
		lexeme.Agreement &= ThirdPerson
		if !lexeme.HasGender() {
			return fmt.Errorf("noun %q has no gender tag", lexeme.Lemma)
		}
	}
	return nil
}
