import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB is less than a few years of scans. The database takes only the space it uses. */
const STORAGE_LIMIT_MB = 512;

const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** ML Kit, which decodes barcodes for expo-camera, uploads usage metrics through these components. */
const METRICS_PACKAGE = 'com.google.android.datatransport.runtime';
const METRICS_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
] as const;

const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return mod;
  });

/** From Android 12, `allowBackup` still permits a direct transfer between two phones, which involves no server. */
const withoutCloudBackup: ConfigPlugin = (config) => ({
  ...config,
  android: { ...config.android, allowBackup: false },
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, RCTAsyncStorageExcludeFromBackup: true } },
});

const withoutMetricsUploader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, className] of METRICS_COMPONENTS) {
      const attributes = { 'android:name': `${METRICS_PACKAGE}.${className}`, 'tools:node': 'remove' };
      const otherComponents = application[tag]?.filter(({ $ }) => $['android:name'] !== attributes['android:name']);
      application[tag] = [...(otherComponents ?? []), { $: attributes }];
    }
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Makes room for the user's data on the device and removes the defaults through which data could leave it. */
const withLocalOnlyData: ConfigPlugin = (config) =>
  withPlugins(config, [
    withStorageLimit,
    withoutCloudBackup,
    withoutMetricsUploader,
    withoutPushEntitlement,
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
  ]);

export default withLocalOnlyData;
