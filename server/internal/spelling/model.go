package spelling

import (
	"fmt"
	"io/fs"
	"unicode"
	"unicode/utf8"

	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
)

// Follower is what comes after a graphone in its word. It decides, for example, whether क is
// likely to be typed as "ka".
type Follower byte

// The kinds of follower.
const (
	BeforeLetter Follower = iota
	BeforeVowelSign
	BeforeEnd
)

// Graphone pairs a part of a word in native script, or a whole word, with one romanization.
type Graphone struct {
	Native, Latin string
	Follower      Follower
	// Cost is that of Latin, given Native and Follower.
	Cost float32
}

// StartsWithVowelSign reports whether the native text of a graphone needs a consonant before it.
func StartsWithVowelSign(native string) bool {
	first, _ := utf8.DecodeRuneInString(native)
	return unicode.IsMark(first)
}

// Model holds the trained spelling statistics of Hindi or Gujarati. Native text is in the form
// of vocabulary.MakeKey.
type Model struct {
	Words *WordIndex
	// Graphones is indexed by the word IDs of GraphoneNgrams.
	Graphones      []Graphone
	GraphoneNgrams *ngram.Model
	// IrregularWords holds the romanizations that Graphones explain badly: loanwords and chat
	// abbreviations.
	IrregularWords []Graphone
}

// GetModelPath returns the path, in the data directory, of the model file of a language.
func GetModelPath(languageCode string) string {
	return "spelling/model." + languageCode + ".bin"
}

// Write appends the model to writer.
func (model *Model) Write(writer *modelfile.Writer) {
	model.Words.write(writer)
	writeGraphones(writer, model.Graphones)
	model.GraphoneNgrams.Write(writer)
	writeGraphones(writer, model.IrregularWords)
}

func readModel(reader *modelfile.Reader) *Model {
	return &Model{
		Words:          readWordIndex(reader),
		Graphones:      readGraphones(reader),
		GraphoneNgrams: ngram.Read(reader),
		IrregularWords: readGraphones(reader),
	}
}

func writeGraphones(writer *modelfile.Writer, graphones []Graphone) {
	var nativeTexts, latinTexts []string
	var followers, costs []byte
	for _, graphone := range graphones {
		nativeTexts, latinTexts = append(nativeTexts, graphone.Native), append(latinTexts, graphone.Latin)
		followers, costs = append(followers, byte(graphone.Follower)), append(costs, encodeCost(graphone.Cost))
	}
	writer.WriteStrings(nativeTexts)
	writer.WriteStrings(latinTexts)
	writer.WriteBytes(followers)
	writer.WriteBytes(costs)
}

func readGraphones(reader *modelfile.Reader) []Graphone {
	nativeTexts, latinTexts := reader.ReadStrings(), reader.ReadStrings()
	followers, costs := reader.ReadBytes(), reader.ReadBytes()
	count := len(nativeTexts)
	if !reader.Require(len(latinTexts) == count && len(followers) == count && len(costs) == count, "four fields per graphone") {
		return nil
	}
	graphones := make([]Graphone, count)
	for index := range graphones {
		graphones[index] = Graphone{nativeTexts[index], latinTexts[index], Follower(followers[index]), decodeCost(costs[index])}
	}
	return graphones
}

func readModelFile[Content any](files fs.FS, languageCode string, readContent func(*modelfile.Reader) *Content) (*Content, error) {
	path := GetModelPath(languageCode)
	file, err := fs.ReadFile(files, path)
	if err != nil {
		return nil, err
	}
	reader, err := modelfile.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	content := readContent(reader)
	if err := reader.Finish(); err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return content, nil
}
