# Libraries log file names and URIs, so a release build has no log calls.
-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
  public static int i(...);
  public static int w(...);
  public static int e(...);
  public static int wtf(...);
  public static int println(...);
}

# Expo derives error codes from class names.
-dontobfuscate

# Expo converts arguments through reflection, and its own rules assume that R8 does not optimize.
-keep class expo.modules.** { *; }
-keep class io.github.lukmccall.pika.** { *; }

# react-native-compressor reaches these classes through JNI and reflection.
-keep class com.margelo.nitro.** { *; }
-keep class org.mp4parser.** { *; }

# Its libraries refer to desktop classes that Android lacks, in code that it does not call.
-dontwarn java.applet.**
-dontwarn java.awt.**
-dontwarn javax.**
-dontwarn org.slf4j.impl.**

# It is compiled against two MP3 libraries, which are not linked.
-dontwarn com.naman14.androidlame.**
-dontwarn javazoom.**

# expo-camera is compiled against the barcode scanner, which is not linked.
-dontwarn androidx.camera.mlkit.**
-dontwarn com.google.android.gms.**
-dontwarn com.google.mlkit.**
