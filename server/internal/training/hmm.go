package training

import "slices"

// The transition model of the hidden Markov alignment. It is fixed, because both languages have
// nearly the same word order.
const (
	nullProbability = 0.15
	// distantJumpProbability is spread evenly over all positions.
	distantJumpProbability = 0.1
	minJump                = -3
)

// jumpProbabilities[d] is the probability that the position advances by minJump+d.
var jumpProbabilities = [...]float64{0.01, 0.02, 0.03, 0.04, 0.6, 0.13, 0.045, 0.015, 0.01}

// computeLinkPosteriors runs the forward-backward algorithm. emissions[j][i] is the probability
// that position i generates observation j, and is replaced by the posterior probability of that
// link. An observation that no position generates, by nullEmissions, keeps the previous position.
func computeLinkPosteriors(emissions [][]float64, nullEmissions []float64) {
	// State 0 precedes the sentence, state i+1 is position i, and the last state follows the sentence.
	stateCount := len(emissions[0]) + 2
	linked, scales := makeMatrix(len(emissions), stateCount), make([]float64, len(emissions))
	forward, jumped := make([]float64, stateCount), make([]float64, stateCount)
	forward[0] = 1
	for observation, row := range emissions {
		applyJumps(jumped, forward, 1)
		for position, emission := range row {
			linked[observation][position+1] = jumped[position+1] * emission
		}
		for state := range forward {
			forward[state] = linked[observation][state] + forward[state]*nullProbability*nullEmissions[observation]
			scales[observation] += forward[state]
		}
		for state := range forward {
			forward[state] /= scales[observation]
		}
	}

	applyJumps(jumped, forward, 1)
	backward, emitted := make([]float64, stateCount), make([]float64, stateCount)
	emitted[stateCount-1] = 1 / jumped[stateCount-1]
	applyJumps(backward, emitted, -1)
	emitted[stateCount-1] = 0
	for observation, row := range slices.Backward(emissions) {
		scale := 1 / scales[observation]
		for position, emission := range row {
			emitted[position+1] = backward[position+1] * emission
			row[position] = linked[observation][position+1] * backward[position+1] * scale
		}
		applyJumps(jumped, emitted, -1)
		for state := range backward {
			backward[state] = (jumped[state] + backward[state]*nullProbability*nullEmissions[observation]) * scale
		}
	}
}

// applyJumps sets result to masses after one transition: forward if sign is 1, backward if -1.
func applyJumps(result, masses []float64, sign int) {
	var total float64
	for _, mass := range masses {
		total += mass
	}
	distantMass := total * distantJumpProbability / float64(len(masses))
	for state := range result {
		sum := distantMass
		for index, probability := range jumpProbabilities {
			if origin := state - sign*(minJump+index); origin >= 0 && origin < len(masses) {
				sum += probability * masses[origin]
			}
		}
		result[state] = sum
	}
}

func makeMatrix(rowCount, columnCount int) [][]float64 {
	rows, cells := make([][]float64, rowCount), make([]float64, rowCount*columnCount)
	for index := range rows {
		rows[index] = cells[index*columnCount : (index+1)*columnCount]
	}
	return rows
}
