#!/usr/bin/env bash
# Parses and format-lints every Swift file, then tests those that need only Foundation. Parsing
# checks syntax alone: it resolves no name or type.
set -euo pipefail
cd "$(dirname "$0")/../.."

swift_paths=(Package.swift modules targets swift-tests)

# One file at a time, because different targets have files with the same name.
find "${swift_paths[@]}" -name '*.swift' -print0 | .ci/swift xargs -0 -n 1 -P 4 swiftc -parse
.ci/swift swift format lint --strict --recursive --parallel "${swift_paths[@]}"
.ci/swift swift test --disable-swift-testing
