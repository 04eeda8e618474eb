"""Reads The Army Painter's charts from liadhoro-bot/obsidian-gallery: one pair of names a row."""

from tinlet.catalog_import.documents import parse_csv
from tinlet.catalog_import.source import SourceModel
from tinlet.catalog_import.supplements.charts import chart_row
from tinlet.catalog_import.supplements.charts.chart_row import ChartEntry, ChartRow

DIRECTORY = "liadhoro-bot/obsidian-gallery/data/conversion-charts/army-painter"
FILE_NAMES = [
    f"{DIRECTORY}/fanatic-conversion.csv",
    f"{DIRECTORY}/original-warpaints-conversion.csv",
]

LINE_BY_NAME = {
    "Original Warpaints": chart_row.WARPAINTS,
    "Vallejo": chart_row.VALLEJO_GAME_COLOR,
    "Warhammer Colour": chart_row.CITADEL,
    "Warpaints Air": chart_row.WARPAINTS_AIR,
    "Warpaints Fanatic": chart_row.WARPAINTS_FANATIC,
}


class NamePair(SourceModel):
    source_line: str
    source_name: str
    target_brand: str
    target_line: str
    target_name: str


def read_rows(file_name: str, content: bytes) -> list[ChartRow]:
    return [
        ChartRow(
            subject=ChartEntry(LINE_BY_NAME[pair.source_line], pair.source_name),
            equivalents=[ChartEntry(target_line, pair.target_name)],
        )
        for pair in parse_csv(file_name, content, list[NamePair])
        if (target_line := LINE_BY_NAME.get(pair.target_line or pair.target_brand))
    ]
