package builtin

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strconv"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

const weightsFileName = "weights.tsv"

// Weights holds the feature weights for translation from each language.
type Weights map[indic.Language]*Vector

// ReadWeights reads the weights file in the root of directory. A feature with no row has weight 0.
func ReadWeights(directory fs.FS) (Weights, error) {
	names := listFeatureNames()
	weights := Weights{indic.Hindi: {}, indic.Gujarati: {}}
	return weights, table.ReadRows(directory, weightsFileName, func(row table.Row) error {
		feature := slices.Index(names[:], row.Get("feature"))
		if feature < 0 {
			return fmt.Errorf("unknown feature %q", row.Get("feature"))
		}
		for language, vector := range weights {
			weight, err := strconv.ParseFloat(row.Get(string(language)), 32)
			if err != nil {
				return err
			}
			vector[feature] = float32(weight)
		}
		return nil
	})
}

// Write stores the weights file in outputDirectory.
func (weights Weights) Write(outputDirectory string) error {
	content := fmt.Appendf(nil, "feature\t%s\t%s\n", indic.Hindi, indic.Gujarati)
	for feature, name := range listFeatureNames() {
		content = fmt.Appendf(content, "%s\t%.3f\t%.3f\n", name, weights[indic.Hindi][feature], weights[indic.Gujarati][feature])
	}
	return os.WriteFile(filepath.Join(outputDirectory, weightsFileName), content, 0o644)
}
