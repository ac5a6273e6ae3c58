// All that can be checked of the phone apps without Xcode or the Android SDK.
import './native/linking.mjs';
import './native/android.mjs';
import './native/ios.mjs';
import './native/lint.mjs';
import './native/builds.mjs';
