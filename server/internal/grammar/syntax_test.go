package grammar

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

type translationCase struct{ name, source, expected string }

func checkTranslations(t *testing.T, cases []translationCase) {
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, translateWithRules(t, testCase.source))
		})
	}
}

func TestNounPhraseAgreement(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"modifiers take the target gender", "मेरी नई किताब", "મારું નવું પુસ્તક"},
		{"neuter becomes the Hindi gender", "મારું નવું પુસ્તક", "मेरी नई किताब"},
		{"each genitive agrees with its own head", "मेरे भाई की किताब", "મારા ભાઈનું પુસ્તક"},
		{"a postposition makes the phrase oblique", "આ મોટા ઘરમાં", "इस बड़े घर में"},
		{"a numeral makes a Hindi noun plural", "બે ચોપડી", "दो किताबें"},
		{"a counted measure stays singular", "બે કલાકથી", "दो घंटे से"},
		{"a Gujarati noun has no plural ending after a numeral", "दो साड़ियाँ", "બે સાડી"},
		{"an oblique destination is singular", "मुझे अपने गाँव जाना है", "મારે મારા ગામે જવું છે"},
		{"a genitive agrees with the noun of a multi-word verb", "मेरा इंतज़ार कीजिए", "મારી રાહ જુઓ"},
		{"a pronoun before a marked noun is the subject", "તે શાળામાં ભણે છે", "वह स्कूल में पढ़ता है"},
		{"a pronoun before a marked noun is a determiner in a command", "તે છોકરાને બોલાવો", "उस लड़के को बुलाइए"},
		{"a possessive reaches past a demonstrative", "मेरी यह किताब लाओ", "મારું આ પુસ્તક લાવો"},
		{"a pronoun before an interrogative is no determiner", "આ કયા તેલમાં બનાવ્યું", "यह किस तेल में बनाया"},
		{"a Hindi adjective has no feminine plural ending", "નવી ચોપડીઓ", "नई किताबें"},
		{"a correlative agrees with the relativized noun", "जितना समय है उतना लीजिए", "જેટલો સમય છે એટલો લો"},
		{"a result agrees with the object of a participle", "कमरा गंदा छोड़कर मत जाइए", "રૂમ ગંદો છોડીને ન જાઓ"},
		{"an hour does not count the noun", "સાત વાગ્યાની બસ છે", "सात बजे की बस है"},
		{"an adjective agrees with its omitted head", "यह कमरा छोटा है, दूसरा दीजिए", "આ રૂમ નાનો છે, બીજો આપો"},
		{"a particle can follow a genitive gerund", "बैठने का भी समय नहीं है", "બેસવાનો પણ સમય નથી"},
	})
}

func TestVerbAgreement(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"the subject supplies the Hindi gender", "બહેન રસોઈ બનાવે છે", "बहन खाना बनाती है"},
		{"the verb supplies the gender of a pronoun", "मैं थक गई", "હું થાકી ગઈ"},
		{"the polite pronoun is second person in Gujarati", "आप कहाँ रहते हैं", "તમે ક્યાં રહો છો"},
		{"the polite pronoun is third person in Hindi", "તમે ક્યાં રહો છો", "आप कहाँ रहते हैं"},
		{"a predicate adjective agrees with the subject", "किताब महँगी थी", "પુસ્તક મોંઘું હતું"},
		{"a respected woman is neuter plural in Gujarati", "दादी आईं", "દાદી આવ્યાં"},
		{"a respected woman is feminine plural in Hindi", "દાદી આવ્યાં", "दादी आईं"},
		{"conjoined people are plural", "ભાઈ અને બહેન આવે છે", "भाई और बहन आते हैं"},
		{"a later clause inherits the subject", "છોકરી આવે છે અને દૂધ પીએ છે", "लड़की आती है और दूध पीती है"},
		{"a vocative is not the subject", "ભાઈ, બસ આવે છે", "भाई, बस आती है"},
		{"a correlative takes the gender of its noun", "जो किताब मैंने पढ़ी वह अच्छी थी", "જે પુસ્તક મેં વાંચ્યું તે સારું હતું"},
		{"the noun of a multi-word verb can be its subject", "बारिश हो रही है", "વરસાદ પડી રહ્યો છે"},
		{"a future question with no subject addresses the listener", "चाय लेंगे?", "ચા લેશો?"},
		{"a future statement with no subject is in the first person", "अब निकलेंगे", "હવે નીકળીશું"},
		{"a subject can have a variant gender", "મને હિન્દી આવડતું નથી", "मुझे हिंदी नहीं आती"},
		{"an adverb before a gerund ignores the main verb", "देर से आने की आदत है", "મોડા આવવાની આદત છે"},
		{"the condition of a command addresses the listener", "પહોંચે તો કહેજે", "पहुँचो तो कहना"},
		{"an omitted female listener is plural", "कहाँ जाती हो", "ક્યાં જાઓ છો"},
		{"a predicate noun takes the number of the target pronoun", "તું મારો દીકરો છે", "तुम मेरे बेटे हो"},
		{"the complement of a verb supplies the gender", "હું પાછી આવીશ", "मैं वापस आऊँगी"},
		{"an infinitive ignores a subject complement", "मुझे डॉक्टर बनना है", "મારે ડૉક્ટર બનવું છે"},
		{"a pronoun has the gender of its antecedent", "છોકરીએ કહ્યું કે તે આવશે", "लड़की ने कहा कि वह आएगी"},
		{"a vocative needs no comma", "ભાઈ આ બસ સુરત જશે?", "भाई यह बस सूरत जाएगी?"},
		{"a predicate agrees with the object of its infinitive subject", "चाय बनाना आसान था", "ચા બનાવવી સહેલી હતી"},
		{"an indefinite subject blocks the previous subject", "मैं गया लेकिन कुछ नहीं हुआ", "હું ગયો પણ કંઈ ન થયું"},
		{"a Hindi passive ignores a marked object", "છોકરીને બોલાવવામાં આવી", "लड़की को बुलाया गया"},
		{"a command keeps the grade of address", "तू आए तो पत्र लिखना", "તું આવે તો પત્ર લખજે"},
		{"an infix agrees with the complement", "बारिश कम हुई", "વરસાદ ઓછો પડ્યો"},
		{"a title makes a name honorific", "હેતલબેન આવશે", "हेतलबेन आएँगी"},
		{"a title heads its noun phrase", "મેનેજર સાહેબ આવશે", "मैनेजर साहब आएँगे"},
		{"an object pronoun has the gender of its antecedent", "चाबी यहाँ थी, मैंने उसे देखा", "ચાવી અહીં હતી, મેં તેને જોઈ"},
		{"a relative pronoun has the gender of its antecedent", "एक किताब है जो अच्छी थी", "એક પુસ્તક છે જે સારું હતું"},
		{"an object outranks the noun of a multi-word verb", "તેણે ગાડી વાપરી", "उसने गाड़ी इस्तेमाल की"},
		{"an obligation agrees with its omitted object", "बस पुरानी है, बदलनी पड़ेगी", "બસ જૂની છે, બદલવી પડશે"},
		{"a feminine prohibitive is intimate", "ત્યાં જતી નહીં", "वहाँ मत जाना"},
		{"a subject can follow its verb", "ક્યારે આવશે આ બસ?", "कब आएगी यह बस?"},
		{"an agent and its object can follow their verb", "कब लिखी आपने यह किताब?", "ક્યારે લખ્યું તમે આ પુસ્તક?"},
		{"a destination is not a plural subject", "घर जाएँगे", "ઘરે જઈશું"},
		{"a plural pronoun for things is not personal", "जो केले यहाँ थे वे अच्छे थे", "જે કેળાં અહીં હતાં તે સારાં હતાં"},
		{"a reported command agrees with its addressee", "પપ્પાને કહો કે અહીં બેસે", "पापा से कहिए कि यहाँ बैठें"},
		{"conjoined objects are not a first-person subject", "દૂધ અને ચાદરો લઈશું", "दूध और चादरें लेंगे"},
		{"a Hindi pronoun shows the plural", "તે આવ્યા", "वे आए"},
		{"an obligation agrees with a marked object", "लड़की को भर्ती करना पड़ा", "છોકરીને દાખલ કરવી પડી"},
		{"conjoined verbs share a marked object", "તેણે મને જોઈ પણ ઓળખી નહીં", "उसने मुझे देखा लेकिन नहीं पहचाना"},
		{"the first noun of a compound is not an object", "मैंने लड़की को संगीत कक्षा में देखा", "મેં છોકરીને સંગીત વર્ગમાં જોઈ"},
	})
}

func TestCaseTransfer(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"the perfective agrees with the object", "છોકરાએ પુસ્તક વાંચ્યું", "लड़के ने किताब पढ़ी"},
		{"an unmarked Gujarati agent gets the ergative", "અમે ચા બનાવી", "हमने चाय बनाई"},
		{"the ergative is dropped for an intransitive target", "मैंने गुजराती सीखी", "હું ગુજરાતી શીખ્યો"},
		{"the ergative is added for a transitive target", "છોકરો ગુજરાતી શીખ્યો", "लड़के ने गुजराती सीखी"},
		{"a Gujarati verb agrees with a dative object", "मैंने लड़की को देखा", "મેં છોકરીને જોઈ"},
		{"a Hindi verb ignores a dative object", "મેં છોકરીને જોઈ", "मैंने लड़की को देखा"},
		{"an infinitive of obligation agrees with its object", "मुझे किताब पढ़नी है", "મારે પુસ્તક વાંચવું છે"},
		{"a dative object of obligation stays dative", "बच्चे को बुलाना चाहिए", "બાળકને બોલાવવું જોઈએ"},
		{"a postposition follows a Latin word", "Google ने किताब बनाई", "Googleએ પુસ્તક બનાવ્યું"},
		{"a suffix follows a closing bracket", "(BJP)નું પુસ્તક", "( BJP ) की किताब"},
		{"a verb selects its object marker", "उससे पूछिए", "તેને પૂછો"},
		{"a recipient stays dative", "મને પૈસા મળ્યા", "मुझे पैसे मिले"},
		{"the reflexive takes the person of the subject", "मैं अपनी किताब पढ़ता हूँ", "હું મારું પુસ્તક વાંચું છું"},
		{"a possessive of the subject becomes reflexive", "હું મારું પુસ્તક વાંચું છું", "मैं अपनी किताब पढ़ता हूँ"},
		{"a command implies the listener", "अपना नाम लिखिए", "તમારું નામ લખો"},
		{"a later clause inherits the object", "मैंने किताब खरीदी लेकिन नहीं पढ़ी", "મેં પુસ્તક ખરીદ્યું પણ ન વાંચ્યું"},
		{"a verb shares the object of a participle", "मैंने किताब खरीदकर पढ़ी", "મેં પુસ્તક ખરીદીને વાંચ્યું"},
		{"a governed dative is not the subject of an obligation", "बहन को बुलाना पड़ेगा", "બહેનને બોલાવવી પડશે"},
		{"a duration is not an object", "हमें आधा घंटा बैठना है", "અમારે અડધો કલાક બેસવું છે"},
		{"the agent of a participle is genitive", "તમે લખેલો પત્ર સારો છે", "आपका लिखा हुआ पत्र अच्छा है"},
		{"an elative is not a governed object", "किताब में से पूछिए", "પુસ્તકમાંથી પૂછો"},
	})
}

func TestAmbiguousWords(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"the past tense selects yesterday", "वह कल आया", "તે ગઈકાલે આવ્યો"},
		{"the future tense selects tomorrow", "वह कल आएगा", "તે આવતીકાલે આવશે"},
		{"a context cue selects a sense", "मैं कॉलेज में पढ़ता हूँ", "હું કૉલેજમાં ભણું છું"},
		{"a genitive marker can be a verb", "उसने कोशिश की", "તેણે પ્રયત્ન કર્યો"},
		{"a noun follows a genitive", "यह मेरा खाता है", "આ મારું ખાતું છે"},
		{"a command in isolation outranks the plural of a rare noun", "બોલો", "बोलिए"},
		{"an infinitive in isolation outranks a derived passive", "જોવા", "देखने"},
		{"an infinitive in isolation outranks a bare stem", "જવા", "जाने"},
		{"a numeral can be an imperative", "दो केले दो", "બે કેળાં આપો"},
		{"a particle can be a conjunction", "હું પણ ગયો પણ દુકાન બંધ હતી", "मैं भी गया लेकिन दुकान बंद थी"},
		{"a conjunction can be an adverb", "मुझे और चाहिए", "મારે વધુ જોઈએ છે"},
		{"a numeral can be a plural noun", "ઘણી બસો છે", "बहुत बसें हैं"},
		{"a count is not a range", "एक दो तीन चार", "એક બે ત્રણ ચાર"},
		{"an adverb before a genitive is a noun phrase", "अगले महीने की फ़ीस", "આવતા મહિનાની ફી"},
		{"an infinitive precedes a verb of motion", "मैं सोने जाती हूँ", "હું સૂવા જાઉં છું"},
		{"a noun cannot precede an auxiliary", "બોલી શકતી નથી", "नहीं बोल सकती"},
		{"an agent is a name rather than a common noun", "दीपक ने पत्र लिखा", "દીપકે પત્ર લખ્યો"},
		{"an ergative subject selects the perfective", "लड़के ने इनाम जीता", "છોકરો ઇનામ જીત્યો"},
		{"conjoined infinitives are not commands", "मुझे लिखना और घूमना पसंद है", "મને લખવું અને ફરવું ગમે છે"},
		{"conjoined gerunds share their head", "લખવાનો અને ફરવાનો શોખ", "लिखने का और घूमने का शौक"},
		{"a final stem after an object is a command", "મારો હાથ છોડ", "मेरा हाथ छोड़ो"},
		{"a postposition can be an adverb", "મારો ભાઈ સાથે આવશે", "मेरा भाई साथ आएगा"},
		{"a disagreeing pronoun selects the duty reading", "આપણે નીકળવાનું છે", "हमें निकलना है"},
		{"a listed compound verb beats a vector", "हम लौट आएँगे", "અમે પાછા ફરીશું"},
		{"a two-word conjunction ends a clause", "उसने कोशिश की फिर भी देर हुई", "તેણે પ્રયત્ન કર્યો છતાં મોડું થયું"},
		{"a subordinate clause needs no comma", "जब मैं पहुँची बस आई", "જ્યારે હું પહોંચી બસ આવી"},
		{"a question word can split a multi-word verb", "મોડું કેમ થયું?", "देर क्यों हुई?"},
		{"a conjunction follows a finite verb", "मैं बैठा और कुछ नहीं बोला", "હું બેઠો અને કંઈ ન બોલ્યો"},
		{"a noun follows a numeral", "दो तौलिए और एक साबुन", "બે ટુવાલ અને એક સાબુ"},
		{"a measure is not part of a multi-word verb", "બે વાર લગાડો", "दो बार लगाइए"},
	})
}

func TestNegation(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"before the verb", "હું નથી જાણતો", "मैं नहीं जानता"},
		{"after the verb", "હું જાણતો નથી", "मैं नहीं जानता"},
		{"inside a multi-word verb", "मैंने इंतज़ार नहीं किया", "મેં રાહ ન જોઈ"},
		{"after a particle", "તે આવતો જ નથી", "वह आता ही नहीं"},
		{"a question tag does not negate", "बैठिए ना", "બેસો ને"},
		{"after a particle inside a multi-word verb", "उसने फ़ोन भी नहीं किया", "તેણે ફોન પણ ન કર્યો"},
		{"a conjunction after a command does not negate", "बैठो नहीं तो गिरोगे", "બેસો નહીં તો પડશો"},
		{"a Gujarati conjunction after a command does not negate", "બેસો નહીં તો પડશો", "बैठिए नहीं तो गिरेंगे"},
		{"a final Gujarati negator has its full form", "वह आया ही नहीं", "તે આવ્યો જ નહીં"},
	})
}

func TestQuestionParticles(t *testing.T) {
	checkTranslations(t, []translationCase{
		{"a final Hindi particle moves to the front", "आप आएँगे क्या?", "શું તમે આવશો?"},
		{"a final Gujarati particle moves to the front", "તમે આવશો ખરા?", "क्या आप आएँगे?"},
		{"the particle follows a vocative", "भाई, दूध है क्या?", "ભાઈ, શું દૂધ છે?"},
		{"the particle precedes a demonstrative", "આ દુકાનમાં દૂધ છે ખરું?", "क्या इस दुकान में दूध है?"},
	})
}
