import { unzipSync, type Unzipped } from "fflate";
import { t } from "@/core/i18n";
import { asListFault, tooLarge } from "../ListFault";

const LIST_PARTS = /^(?!__MACOSX).*\.(kml|xml|rels)$/i;

/** The parts of a KMZ file or a workbook that hold the list. None can outgrow the size it declares. */
export function unpack(archive: Uint8Array, maxMegabytes: number): Unzipped {
  let bytes = 0;
  try {
    return unzipSync(archive, {
      filter({ name, size, originalSize }) {
        if (!LIST_PARTS.test(name)) return false;
        bytes += Math.max(size, originalSize);
        if (bytes <= maxMegabytes * 1e6) return true;
        throw tooLarge(
          t("A list can be at most {megabytes, number} MB once it is unpacked. Split it.", {
            megabytes: maxMegabytes,
          }),
        );
      },
    });
  } catch (error) {
    throw asListFault(error, t("The file is cut short or damaged. Save it again."));
  }
}
