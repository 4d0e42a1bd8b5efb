package morphology

import (
	"fmt"
	"strings"
)

// Agreement is a set of combinations of gender, number, person and case, one bit each.
// The & operator unifies two sets; zero means that they are incompatible.
type Agreement uint64

// The sets with one feature fixed. A combination's bit index is
// 12×gender + 4×person + 2×number + case.
const (
	Masculine Agreement = 0x000_000_FFF
	Feminine  Agreement = 0x000_FFF_000
	Neuter    Agreement = 0xFFF_000_000

	FirstPerson  Agreement = 0x00F_00F_00F
	SecondPerson Agreement = 0x0F0_0F0_0F0
	ThirdPerson  Agreement = 0xF00_F00_F00

	Singular Agreement = 0x333_333_333
	Plural   Agreement = 0xCCC_CCC_CCC

	Direct  Agreement = 0x555_555_555
	Oblique Agreement = 0xAAA_AAA_AAA

	AnyAgreement = Singular | Plural
)

// Feature lists the values of one grammatical feature, the unmarked value first.
type Feature []Agreement

// The features of an Agreement.
var (
	Gender = Feature{Masculine, Feminine, Neuter}
	Number = Feature{Singular, Plural}
	Person = Feature{ThirdPerson, SecondPerson, FirstPerson}
	Case   = Feature{Direct, Oblique}
)

// Allows reports whether the two sets share a combination.
func (agreement Agreement) Allows(other Agreement) bool {
	return agreement&other != 0
}

// Requires reports whether every combination of the set is also in other.
func (agreement Agreement) Requires(other Agreement) bool {
	return agreement&^other == 0
}

// Narrow returns the intersection of the two sets, or the receiver if they are incompatible.
func (agreement Agreement) Narrow(other Agreement) Agreement {
	if agreement.Allows(other) {
		return agreement & other
	}
	return agreement
}

// Project keeps the set's values of feature and leaves every other feature unconstrained.
func (agreement Agreement) Project(feature Feature) Agreement {
	var projection Agreement
	for _, value := range feature {
		if agreement.Allows(value) {
			projection |= value
		}
	}
	return projection
}

// Resolve is like Project, but keeps only the least marked value that the set allows.
func (agreement Agreement) Resolve(feature Feature) Agreement {
	for _, value := range feature {
		if agreement.Allows(value) {
			return value
		}
	}
	return feature[0]
}

var agreementsByName = map[string]Agreement{
	"m": Masculine, "f": Feminine, "n": Neuter,
	"1": FirstPerson, "2": SecondPerson, "3": ThirdPerson,
	"sg": Singular, "pl": Plural,
	"direct": Direct, "oblique": Oblique,
	"any": AnyAgreement,
}

// ParseAgreement parses the tables' notation, where "." is intersection and "," is union:
// "m.sg.oblique,m.pl".
func ParseAgreement(notation string) (Agreement, error) {
	var union Agreement
	for alternative := range strings.SplitSeq(notation, ",") {
		intersection := AnyAgreement
		for name := range strings.SplitSeq(alternative, ".") {
			intersection &= agreementsByName[name]
		}
		if intersection == 0 {
			return 0, fmt.Errorf("agreement %q has an unknown or contradictory value", alternative)
		}
		union |= intersection
	}
	return union, nil
}
