"""Reads AK's charts from liadhoro-bot/obsidian-gallery, which have a column for each range."""

from tinlet.catalog_import.documents import parse_csv
from tinlet.catalog_import.rules.standards import parse_standards
from tinlet.catalog_import.supplements.charts import chart_row
from tinlet.catalog_import.supplements.charts.chart_row import ChartEntry, ChartRow

DIRECTORY = "liadhoro-bot/obsidian-gallery/data/conversion-charts/ak-interactive"
LINE_BY_FILE_NAME = {
    f"{DIRECTORY}/real-color-conversion.csv": chart_row.AK_REAL_COLORS,
    f"{DIRECTORY}/3gen-equivalence.csv": chart_row.AK,
}
FILE_NAMES = list(LINE_BY_FILE_NAME)

LINE_BY_COLUMN = {
    "citadel": chart_row.CITADEL,
    "hataka": chart_row.HATAKA,
    "humbrol": chart_row.HUMBROL,
    "lifecolor": chart_row.LIFECOLOR,
    "model_master": chart_row.MODEL_MASTER,
    "mr_hobby": chart_row.MR_HOBBY,
    "old_citadel": chart_row.CITADEL_CLASSIC,
    "tamiya": chart_row.TAMIYA_FLAT,
    "vallejo": chart_row.VALLEJO_MODEL_COLOR,
    "vallejo_gc": chart_row.VALLEJO,
}
MISPRINTED_CODES = {"AK11143", "AK11144", "AK11363"}


def read_rows(file_name: str, content: bytes) -> list[ChartRow]:
    return [
        ChartRow(
            subject=ChartEntry(LINE_BY_FILE_NAME[file_name], row["ref"]),
            equivalents=[
                ChartEntry(line, row[column])
                for column, line in LINE_BY_COLUMN.items()
                if row.get(column)
            ],
            standards=parse_standards(row.get("standard", "")),
        )
        for row in parse_csv(file_name, content, list[dict[str, str]])
        if row["ref"] not in MISPRINTED_CODES
    ]
