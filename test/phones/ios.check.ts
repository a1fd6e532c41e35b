import plist from '@expo/plist';
import { read } from './project';

const info = plist.parse(read('ios/Hailcard/Info.plist'));

test('the app uses the scene life cycle', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  });
  expect(read('ios/Hailcard/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

test('the app declares a scene for an external display', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleExternalDisplayNonInteractive',
  );
});

test('screens may turn any way and hide the status bar', () => {
  expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
  expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('sign files and PDFs arrive as copies', () => {
  expect(info.UTExportedTypeDeclarations).toMatchObject([
    {
      UTTypeIdentifier: 'app.hailcard.sign',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': ['gbns'] },
    },
  ]);
  expect(info.CFBundleDocumentTypes).toMatchObject([
    { LSItemContentTypes: ['app.hailcard.sign'], LSHandlerRank: 'Owner' },
    { LSItemContentTypes: ['com.adobe.pdf'], LSHandlerRank: 'Alternate' },
  ]);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('it asks for photos and motion alone, and says why', () => {
  const usages = Object.entries(info).filter(([key]) => /Usage/.test(key));
  expect(Object.fromEntries(usages)).toEqual({
    NSMotionUsageDescription: expect.stringContaining('banner'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('logo'),
  });
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('http logo links are allowed', () => {
  // iOS ignores this key when a narrower one stands beside it.
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test('the icon font is registered', () => {
  expect(info.UIAppFonts).toEqual(['Ionicons.ttf']);
});

test('printing, as patched, takes one sheet for each sign', () => {
  expect(read('node_modules/react-native-print/ios/RNPrint/RNPrint.m')).toMatch(
    'duplex = UIPrintInfoDuplexNone',
  );
});
