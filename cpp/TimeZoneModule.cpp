#include <HinowaSpecsJSI.h>
#include <ReactCommon/CxxTurboModuleUtils.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <string>
#include <utility>

namespace hinowa {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

/** Hermes caches UTC offsets for `Date`, and React Native does not reset them when the device's time zone changes. */
class TimeZoneModule : public react::NativeHinowaTimeZoneCxxSpec<TimeZoneModule> {
 public:
  explicit TimeZoneModule(std::shared_ptr<react::CallInvoker> jsInvoker)
      : NativeHinowaTimeZoneCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime& runtime) {
    if (auto* hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

/** Runs when the app binary (iOS) or libappmodules.so (Android) is loaded, which is before JavaScript starts. */
__attribute__((constructor)) static void registerTimeZoneModule() {
  react::registerCxxModuleToGlobalModuleMap(
      std::string(TimeZoneModule::kModuleName),
      [](std::shared_ptr<react::CallInvoker> jsInvoker) { return std::make_shared<TimeZoneModule>(jsInvoker); });
}

} // namespace hinowa
