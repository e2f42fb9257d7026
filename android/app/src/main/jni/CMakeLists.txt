cmake_minimum_required(VERSION 3.13)

project(appmodules)

# This directory holds no .cpp file, so React Native supplies its default OnLoad.cpp.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ../../../../../cpp/TimeZoneModule.cpp)
