# shellcheck shell=bash
# Sourced by .ci/run, with the repository root as the working directory.

KOTLIN_DIRECTORY=/opt/shotstone-ci/kotlin

# Debian 12 has no Kotlin 2 package, so the compiler, ktlint and their JDK come from conda-forge.
install_kotlin() {
  if [ ! -x "$KOTLIN_DIRECTORY/bin/kotlinc" ] || [ ! -x "$KOTLIN_DIRECTORY/bin/ktlint" ]; then
    rm -rf "$KOTLIN_DIRECTORY"
    micromamba create --yes --quiet --prefix "$KOTLIN_DIRECTORY" \
      --override-channels --channel conda-forge kotlin=2.3 ktlint=1.8 openjdk=21
  fi
  if [ ! -f /usr/share/java/gson.jar ] || [ ! -f /usr/share/java/junit-platform-console.jar ]; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends libgoogle-gson-java junit5
  fi

  # conda-forge's launch scripts read the first two variables.
  export CONDA_PREFIX="$KOTLIN_DIRECTORY"
  export JAVA_HOME="$KOTLIN_DIRECTORY/lib/jvm"
  export KOTLIN_HOME="$KOTLIN_DIRECTORY/libexec/kotlin"
  # Appended, so that the environment's copies of openssl and other programs shadow nothing.
  export PATH="$PATH:$KOTLIN_DIRECTORY/bin"
}

check_kotlin() {
  npm run lint:kotlin
  npm run test:kotlin
  npm run test:kotlin-interoperability
}
