// A program of its own, because the check is one statement that reads the whole file. It prints "ok" or the damage.
import Sqlite from "better-sqlite3";

try {
  console.log(new Sqlite(process.argv[2], { readonly: true }).pragma("quick_check(1)", { simple: true }));
} catch (error) {
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) throw error;
  console.log(error.code);
}
