import { AndroidConfig } from 'expo/config-plugins';

// async-storage runs Kotlin's symbol processor inside Gradle, which needs more
// metaspace than the template allows.
export default AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [
    {
      propName: 'org.gradle.jvmargs',
      propValueGetter: () => '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    },
  ],
);
