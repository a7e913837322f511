package com.sparebyte.core

import com.google.gson.Gson
import com.google.gson.JsonArray
import com.google.gson.JsonElement
import java.io.File
import java.io.IOException

private val gson = Gson()

private class Request(val functionName: String, val arguments: JsonArray)

private class MuteRuleRecord(val packageName: String, val mode: String, val keywords: List<String>) {
  fun toRule() = MuteRule(packageName, MuteMode.valueOf(mode.uppercase()), keywords)
}

private inline fun <reified T> JsonElement.decode(): T = gson.fromJson(this, T::class.java)

private fun JsonElement.decodeNotifications() = decode<Array<PostedNotification>>().toList()

/** Makes the call into this package that FilesModule, NotificationsModule or NotificationListener makes. */
private fun Request.execute(recorder: NotificationRecorder): Any? = when (functionName) {
  "listDirectory" -> listDirectory(arguments[0].asString).toMap()

  "getEntryInfo" -> getEntryInfo(arguments[0].asString)

  "deleteEntry" -> deleteEntry(arguments[0].asString)

  "createDirectory" -> createDirectory(arguments[0].asString)

  "createEmptyFile" -> createEmptyFile(arguments[0].asString)

  "moveEntry" -> moveEntry(arguments[0].asString, arguments[1].asString)

  "copyFileRange" ->
    copyFileRange(arguments[0].asString, arguments[1].asString, arguments[2].asLong, arguments[3].asLong)

  "flushEntry" -> flushEntry(arguments[0].asString)

  "setModifiedTime" -> setModifiedTime(arguments[0].asString, arguments[1].asLong)

  "hashFileRange" -> hashFileRange(arguments[0].asString, arguments[1].asLong, arguments[2].asLong)

  "readMountTable" -> readMountTable()

  "writeRules" -> recorder.muteRules.writeRules(arguments[0].decode<Array<MuteRuleRecord>>().map { it.toRule() })

  "evaluateMuteRule" -> {
    val rule = arguments[0].decode<MuteRuleRecord>().toRule()
    arguments[1].decode<Array<Array<String>>>().map { (title, text) -> rule.shouldMuteContent(title, text) }
  }

  "readEvents" -> recorder.queue.readEvents(arguments[0].asInt).map { it.toMap() }

  "removeEvents" -> recorder.queue.removeEvents(arguments[0].decode<Array<String>>().toSet())

  "clearEvents" -> recorder.clearEvents()

  // These two return the keys to dismiss.
  "recordPost" -> buildList<String> {
    recorder.recordPost(arguments[0].decode(), arguments[1]::decodeNotifications) { key -> add(key) }
  }

  "recordActiveNotifications" -> buildList<String> {
    recorder.recordActiveNotifications(arguments[0].decodeNotifications()) { key -> add(key) }
  }

  "recordRemoval" -> recorder.recordRemoval(arguments[0].decode(), arguments[1].asBoolean)

  else -> error("Bridge.kt has no branch for functionName $functionName")
}

/** Answers each line of JSON on standard input with one line. The only argument is the app's data directory. */
fun main(commandArguments: Array<String>) {
  val recorder = NotificationRecorder(File(commandArguments.single()))
  System.`in`.bufferedReader().forEachLine { line ->
    val response = try {
      mapOf("value" to gson.fromJson(line, Request::class.java).execute(recorder).takeUnless { it == Unit })
    } catch (exception: IOException) {
      mapOf("errorCode" to getErrorCode(exception))
    }
    println(gson.toJson(response))
  }
}
