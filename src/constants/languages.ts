interface LanguageContent {
  name: string;
  nativeName: string;
  romanizedExample: string;
  voiceSample: string;
  phrases: string[];
}

export const LANGUAGES = {
  hi: {
    name: 'Hindi',
    nativeName: 'हिन्दी',
    romanizedExample: 'aap kaise hain',
    voiceSample: 'नमस्ते, मेरा नाम मिट्ठू है।',
    phrases: ['नमस्ते', 'यह कितने का है?', 'स्टेशन कहाँ है?', 'मुझे पानी चाहिए', 'धन्यवाद'],
  },
  gu: {
    name: 'Gujarati',
    nativeName: 'ગુજરાતી',
    romanizedExample: 'tame kem cho',
    voiceSample: 'નમસ્તે, મારું નામ મિઠ્ઠુ છે.',
    phrases: ['કેમ છો?', 'આ કેટલાનું છે?', 'સ્ટેશન ક્યાં છે?', 'મારે પાણી જોઈએ છે', 'આભાર'],
  },
} satisfies Record<string, LanguageContent>;
