// Lets other apps hand Legwork a course file or, on Android, a text. src/services/device/incoming.ts receives them.
const { withMainActivity, withPlugins } = require('expo/config-plugins');

// `parentUti` marks a type that iOS may not declare itself.
const fileTypes = [
  {
    extension: 'gpx',
    uti: 'com.topografix.gpx',
    parentUti: 'public.xml',
    mimeTypes: ['application/gpx+xml', 'application/gpx'],
  },
  {
    extension: 'kml',
    uti: 'com.google.earth.kml',
    parentUti: 'public.xml',
    mimeTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    extension: 'kmz',
    uti: 'com.google.earth.kmz',
    parentUti: 'public.data',
    mimeTypes: ['application/vnd.google-earth.kmz'],
  },
  {
    extension: 'geojson',
    uti: 'public.geojson',
    parentUti: 'public.json',
    mimeTypes: ['application/geo+json'],
  },
  { extension: 'json', uti: 'public.json', mimeTypes: ['application/json'] },
  {
    extension: 'csv',
    uti: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values'],
  },
  { extension: 'tsv', uti: 'public.tab-separated-values-text', mimeTypes: ['text/tab-separated-values'] },
  {
    extension: 'xlsx',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
];

// Android matches on the MIME type alone, and mail apps report a GPX attachment as unspecified binary data.
const fileMimeTypes = [...fileTypes.flatMap((type) => type.mimeTypes), 'application/octet-stream'];

const infoPlist = {
  // iOS then copies the file into the app's sandbox, where it can be read without a security scope.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Course file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: fileTypes.map((type) => type.uti),
    },
  ],
  UTImportedTypeDeclarations: fileTypes
    .filter((type) => type.parentUti)
    .map(({ extension, uti, parentUti, mimeTypes }) => ({
      UTTypeIdentifier: uti,
      UTTypeConformsTo: [parentUti],
      UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': mimeTypes },
    })),
};

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const INTENT_HANDLING = `  // expo-sharing reads only the text of a text/plain share, if that is a String, and only the file of any other type.
  // This sets the type from the extras, so that a text file is read too. A file takes precedence over its caption.
  @Suppress("DEPRECATION")
  private fun normalizeShareIntent(intent: android.content.Intent) {
    if (intent.action != android.content.Intent.ACTION_SEND) return
    val hasFile = intent.extras?.get(android.content.Intent.EXTRA_STREAM) is android.net.Uri
    val text: String? = intent.getCharSequenceExtra(android.content.Intent.EXTRA_TEXT)?.toString()
    intent.setType(if (hasFile) "application/octet-stream" else "text/plain")
    intent.putExtra(android.content.Intent.EXTRA_TEXT, text)
  }

  // React Native drops an intent that arrives before JavaScript has started, unless getInitialURL can read it.
  override fun onNewIntent(intent: android.content.Intent) {
    normalizeShareIntent(intent)
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    // A recreated activity is given its original intent again, whose link, text or file was already delivered.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }
    normalizeShareIntent(intent)
`;

const withIntentHandling = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity lacks the line "${ON_CREATE.trim()}"`);
    if (!contents.includes('isFromHistory'))
      mod.modResults.contents = contents.replace(ON_CREATE, INTENT_HANDLING);
    return mod;
  });

module.exports = (config) => {
  const data = fileMimeTypes.map((mimeType) => ({ scheme: 'content', mimeType }));
  config.android.intentFilters = [
    ...(config.android.intentFilters ?? []),
    { action: 'VIEW', category: ['DEFAULT'], data },
  ];
  config.ios.infoPlist = { ...config.ios.infoPlist, ...infoPlist };
  const android = {
    enabled: true,
    singleShareMimeTypes: ['text/plain', ...fileMimeTypes],
    multipleShareMimeTypes: fileMimeTypes,
  };
  return withPlugins(config, [['expo-sharing', { android }], withIntentHandling]);
};
