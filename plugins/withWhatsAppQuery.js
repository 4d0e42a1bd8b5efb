const { isDeepStrictEqual } = require('node:util');

const { withAndroidManifest } = require('expo/config-plugins');

const WHATSAPP_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'whatsapp' } }],
    },
  ],
};

/**
 * Declares the whatsapp: scheme, without which Linking.canOpenURL returns false on Android 11+.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWhatsAppQuery = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest.queries = [
      ...manifest.queries.filter((query) => !isDeepStrictEqual(query, WHATSAPP_QUERY)),
      WHATSAPP_QUERY,
    ];
    return modConfig;
  });

module.exports = withWhatsAppQuery;
