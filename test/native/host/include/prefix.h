// What the sources expect from Clang and its standard library.
#pragma once
#include <cstring>
#include <unordered_map>

#ifndef __has_feature
#define __has_feature(feature) 0
#endif
