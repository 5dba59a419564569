// Takes the commands of queue_driver.c, through the module's own Kotlin and its JNI glue.
import app.midipianoplayer.midi.CrashWatch
import app.midipianoplayer.midi.LinkListener
import app.midipianoplayer.midi.MidiConnection
import app.midipianoplayer.midi.MidiLink
import app.midipianoplayer.midi.TimedQueue
import app.midipianoplayer.midi.UdpPair
import app.midipianoplayer.midi.waitAtMost
import java.io.File
import java.io.IOException
import java.net.DatagramSocket
import java.net.InetAddress
import java.util.HexFormat
import kotlin.concurrent.thread

const val REFUSING = 1
const val BLOCKING = 2

@Volatile var linkMode = 0
val log = StringBuffer()
val events = StringBuffer()
val queue = TimedQueue()
val connection = MidiConnection(queue) { name, body -> events.append("$name$body;") }

class RecordingLink(private val sendWhenDue: Boolean) : MidiLink {
  override fun open(listener: LinkListener) = listener.onUp(sendWhenDue) { bytes, nanoTime ->
    while (linkMode == BLOCKING) Thread.sleep(1)
    if (linkMode == REFUSING) throw IOException("Refused")
    log.append(" ${System.nanoTime() / 1e6},${nanoTime / 1e6},${HexFormat.of().formatHex(bytes)}")
  }

  override fun close() {}
}

/** Like `Network.bindSocket` on Android, this comes after slow calls and needs the socket's lock. */
fun bindSlowly(socket: DatagramSocket) {
  Thread.sleep(100)
  var isBound = false
  waitAtMost(5000) { isBound = !socket.reuseAddress }
  check(isBound) { "The socket is locked" }
}

class LoopbackLink(private val controlPort: Int) : MidiLink {
  private lateinit var udp: UdpPair

  override fun open(listener: LinkListener) {
    udp = UdpPair(InetAddress.getByName("127.0.0.1"), controlPort, ::bindSlowly, listener::onDatagram)
    listener.onUp(true) { bytes, _ -> udp.send(1, bytes) }
  }

  override fun sendDatagram(socket: Int, bytes: ByteArray) = udp.send(socket, bytes)

  override fun setFarewell(bytes: ByteArray) {
    udp.farewell = bytes
  }

  override fun close() = udp.close()
}

/** Gives what had been sent by the time that Android would have ended the process. */
fun crash(): String {
  var sentByThen = ""
  Thread.setDefaultUncaughtExceptionHandler { _, _ -> sentByThen = log.toString() }
  CrashWatch { queue.close() }.start()
  thread { error("Uncaught") }.join()
  return sentByThen
}

fun apply(name: String, number: Int, first: ByteArray, second: ByteArray): Any? = when (name) {
  "open" -> {
    connection.connect(1, RecordingLink(number == 1))
    -queue.nowMs() + System.nanoTime() / 1e6
  }
  "openUdp" -> connection.connect(2, LoopbackLink(number))
  "sendDatagram" -> connection.current?.sendDatagram(number, first)
  "setFarewell" -> connection.current?.setFarewell(first)
  "crash" -> crash()
  "enqueue" -> if (queue.enqueue(first, second)) 1 else 0
  "nowMs" -> queue.nowMs()
  "cancel" -> queue.cancel()
  "release" -> queue.release(first)
  "stuckForMs" -> queue.stuckForMs()
  "disconnect" -> connection.disconnect()
  "mode" -> number.also { linkMode = it }
  "events" -> events
  else -> log
}

fun main(pipes: Array<String>) {
  val input = File(pipes[0]).bufferedReader()
  val output = File(pipes[1]).printWriter()
  val bytesOf = { hex: String -> HexFormat.of().parseHex(hex.trim('-')) }
  input.forEachLine { line ->
    val (name, number, first, second) = line.split(" ")
    output.println(apply(name, number.toInt(), bytesOf(first), bytesOf(second)))
    output.flush()
  }
}
