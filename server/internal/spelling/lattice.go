package spelling

import "slices"

const (
	// anyCharacter is the output of an edit that matches every character.
	anyCharacter = "*"
	// completionCost applies once to an unfinished word, and completionCharacterCost to each
	// character that it lacks.
	completionCost          = 5
	completionCharacterCost = 0.4
)

// edit rewrites the input up to the lattice position end as output.
type edit struct {
	end    int
	output string
	cost   float32
}

// editLattice lists the edits that start at each position. A path from the first position to the
// last one spells a word that the input may stand for.
type editLattice [][]edit

// addCompletions returns the lattice extended by any further characters.
func (lattice editLattice) addCompletions() editLattice {
	inputEnd := len(lattice) - 1
	inCompletion, end := inputEnd+1, inputEnd+2
	lattice[inputEnd] = append([]edit{{end, "", 0}, {inCompletion, "", completionCost}}, lattice[inputEnd]...)
	return append(lattice, []edit{{end, "", 0}, {inCompletion, anyCharacter, completionCharacterCost}}, nil)
}

// computeRemainingCosts returns the cost of the best path from each position to the last one.
func (lattice editLattice) computeRemainingCosts() []float32 {
	costs := slices.Repeat([]float32{infiniteCost}, len(lattice))
	costs[len(lattice)-1] = 0
	for position, edits := range slices.Backward(lattice) {
		for _, edit := range edits {
			costs[position] = min(costs[position], edit.cost+costs[edit.end])
		}
	}
	return costs
}
