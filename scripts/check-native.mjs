// Checks the inputs of a store build, without a platform SDK.
import './native-checks/prebuild.mjs';
import './native-checks/bundles.mjs';
