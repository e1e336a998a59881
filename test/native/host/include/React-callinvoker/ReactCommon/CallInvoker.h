// The binding includes this header by its CocoaPods path.
#pragma once
#include <ReactCommon/CallInvoker.h>
