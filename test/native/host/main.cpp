// Usage: runner SCRIPT_PATH INPUT_JSON
// Evaluates a script in JavaScriptCore, with react-native-fast-opencv installed as on a phone.
#include <JSCRuntime.h>
#include <glib.h>
#include <react-native-fast-opencv.h>

#include <fstream>
#include <iostream>
#include <sstream>

static std::string readFile(const std::string& path) {
  std::ifstream file(path, std::ios::binary);
  if (!file) {
    throw std::runtime_error("Cannot open " + path);
  }
  std::ostringstream contents;
  contents << file.rdbuf();
  return contents.str();
}

static std::string readBase64(const std::string& path) {
  const std::string bytes = readFile(path);
  g_autofree gchar* base64 =
      g_base64_encode(reinterpret_cast<const guchar*>(bytes.data()), bytes.size());
  return base64;
}

static jsi::Function createFileReader(jsi::Runtime& runtime, decltype(readFile)* read) {
  return jsi::Function::createFromHostFunction(
      runtime, jsi::PropNameID::forAscii(runtime, "read"), 1,
      [read](jsi::Runtime& runtime, const jsi::Value&, const jsi::Value* arguments, size_t) {
        const std::string path = arguments[0].asString(runtime).utf8(runtime);
        return jsi::String::createFromUtf8(runtime, read(path));
      });
}

static jsi::Function createClock(jsi::Runtime& runtime) {
  return jsi::Function::createFromHostFunction(
      runtime, jsi::PropNameID::forAscii(runtime, "getTimeMs"), 0,
      [](jsi::Runtime&, const jsi::Value&, const jsi::Value*, size_t) {
        return g_get_monotonic_time() / 1000.0;
      });
}

int main(int, char** arguments) {
  const auto runtimeOwner = jsc::makeJSCRuntime();
  jsi::Runtime& runtime = *runtimeOwner;
  OpenCVPlugin::installOpenCV(runtime, nullptr);

  jsi::Object host(runtime);
  host.setProperty(runtime, "inputJson", jsi::String::createFromUtf8(runtime, arguments[2]));
  host.setProperty(runtime, "readText", createFileReader(runtime, readFile));
  host.setProperty(runtime, "readBase64", createFileReader(runtime, readBase64));
  host.setProperty(runtime, "getTimeMs", createClock(runtime));
  runtime.global().setProperty(runtime, "host", host);

  int exitStatus = EXIT_SUCCESS;
  try {
    const auto script = std::make_shared<jsi::StringBuffer>(readFile(arguments[1]));
    runtime.evaluateJavaScript(script, arguments[1]);
    // JavaScriptCore runs pending promise callbacks each time that a call returns to C++.
    const auto runNextTimer = host.getPropertyAsFunction(runtime, "runNextTimer");
    while (runNextTimer.call(runtime).getBool()) {
    }
    const auto output = host.getPropertyAsFunction(runtime, "getOutputJson").call(runtime);
    std::cout << "\n" << output.asString(runtime).utf8(runtime) << std::flush;
  } catch (const std::exception& error) {
    std::cerr << error.what() << std::endl;
    exitStatus = EXIT_FAILURE;
  }
  // The binding caches JSI names in a static, whose destructor would run after the runtime's.
  std::_Exit(exitStatus);
}
