package morphology

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseAgreementIntersectsAndUnites(t *testing.T) {
	actual, err := ParseAgreement("m.sg.oblique,f.pl")
	require.NoError(t, err)
	assert.Equal(t, Masculine&Singular&Oblique|Feminine&Plural, actual)
}

func TestParseAgreementRejectsContradictoryValues(t *testing.T) {
	_, err := ParseAgreement("sg.pl")
	assert.ErrorContains(t, err, `"sg.pl"`)
}

func TestNarrowIgnoresAnIncompatibleSet(t *testing.T) {
	assert.Equal(t, Feminine, Feminine.Narrow(Neuter))
}

func TestProjectDropsTheOtherFeatures(t *testing.T) {
	assert.Equal(t, Masculine|Neuter, (Masculine&Plural | Neuter&Oblique).Project(Gender))
}

func TestResolvePrefersTheUnmarkedValue(t *testing.T) {
	assert.Equal(t, ThirdPerson, (FirstPerson | ThirdPerson).Resolve(Person))
}
