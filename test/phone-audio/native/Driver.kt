package app.midipianoplayer.sampler

import java.io.File
import java.net.URI
import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.util.Base64

private var lastMp3 = ByteArray(0)
private var stopsHalfWay = false

/**
 * Answers calls, one to a line with tabs between the words, through the real JNI glue. The mpg123
 * program stands for the system's decoder. The arguments are its path and the folder for banks.
 */
fun main(arguments: Array<String>) {
  val decodeMp3 = { mp3: File ->
    lastMp3 = mp3.readBytes()
    val decoder = ProcessBuilder(arguments[0], "-q", "-s", "-e", "s16", mp3.path).start()
    val decoded = decoder.inputStream.readBytes()
    if (stopsHalfWay) decoded.copyOf(decoded.size / 2) else decoded
  }
  val banks = Banks(File(arguments[1]), decodeMp3)
  for (words in generateSequence(::readlnOrNull).map { it.split('\t') }) {
    val answer = answer(words, banks)
    println(if (answer is ByteArray) Base64.getEncoder().encodeToString(answer) else answer)
  }
}

private fun answer(words: List<String>, banks: Banks): Any = when (words[0]) {
  "beginDecoding" -> banks.beginDecoding(URI(words[1]), words[2])
  "decodeSample" -> banks.decodeSample(URI(words[1]), words[2], words[3].toInt())
  "finishDecoding" -> banks.finishDecoding(words[1])
  "removeBanks" -> banks.remove(words[1])
  "openSound" -> banks.openSound(words[1])
  "closeSound" -> Mixer.closeSound()
  "loadSample" -> Mixer.loadSample(words[1].toInt())
  "nowFrame" -> Mixer.nowFrame()
  "leadFrames" -> Mixer.leadFrames()
  "enqueue" -> Mixer.enqueue(Base64.getDecoder().decode(words[1]))
  "cancel" -> Mixer.cancel(words[1].toDouble())
  "silence" -> Mixer.silence()
  "stopEngine" -> Mixer.reset()
  "render" -> render(words[1].toInt(), words[2].toInt())
  "resample" -> resample(Base64.getDecoder().decode(words[1]))
  "lastMp3" -> lastMp3
  "stopDecodingHalfWay" -> run { stopsHalfWay = true }
  "startService" -> startService(words.drop(1))
  else -> error("Unknown call ${words[0]}")
}

/** Takes the steps `begin`, `started` and `limit`, and tells what each start was answered. */
private fun startService(steps: List<String>): String {
  val limits = ArrayDeque<Runnable>()
  val answers = mutableListOf<String>()
  val pending = PendingStart { _, task -> limits.add(task) }
  for (step in steps) {
    if (step == "begin") pending.begin { answers.add(if (it == null) "running" else "refused") }
    if (step == "limit") limits.removeFirst().run()
    if (step == "started" && !pending.settle(null)) answers.add("unwanted")
  }
  return answers.joinToString(" ")
}

private fun resample(bytes: ByteArray): ByteArray {
  val sound = ByteBuffer.wrap(bytes).order(ByteOrder.nativeOrder()).asFloatBuffer()
  val resampled = ByteArray(bytes.size / MIXER_STEP_FRAMES * OUTPUT_STEP_FRAMES)
  val output = ByteBuffer.wrap(resampled).order(ByteOrder.nativeOrder()).asFloatBuffer()
  val resampler = Resampler()
  while (sound.hasRemaining()) output.put(resampler.step(sound))
  return resampled
}

private fun render(blocks: Int, blockFrames: Int): ByteArray {
  val block = ByteBuffer.allocateDirect(blockFrames * 8)
  val sound = ByteBuffer.allocate(blocks * block.capacity())
  repeat(blocks) {
    Mixer.render(block, 0)
    block.rewind()
    sound.put(block)
  }
  // Once the last block has had time to play, the mixer's clock stands at its end.
  Thread.sleep(30)
  return sound.array()
}
