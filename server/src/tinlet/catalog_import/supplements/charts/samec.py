"""Reads AK's and AMMO's charts as juhyxx/samec transcribes them, by OCR."""

from tinlet.catalog_import.documents import parse_json
from tinlet.catalog_import.rules.standards import parse_standards
from tinlet.catalog_import.source import SourceModel
from tinlet.catalog_import.supplements.charts import chart_row
from tinlet.catalog_import.supplements.charts.chart_row import ChartEntry, ChartRow

LINE_BY_FILE_NAME = {
    "juhyxx/samec/data/pack_ak.json": chart_row.AK,
    "juhyxx/samec/data/pack_ammo.json": chart_row.AMMO_ACRYLICS,
}
FILE_NAMES = list(LINE_BY_FILE_NAME)

LINE_BY_COLUMN = {
    "ak old reference": chart_row.AK,
    "gunze / mr. color": chart_row.MR_HOBBY,
    "gunze sangyo": chart_row.MR_HOBBY,
    "hataka": chart_row.HATAKA,
    "hobby color": chart_row.MR_HOBBY,
    "humbrol": chart_row.HUMBROL,
    "lifecolor": chart_row.LIFECOLOR,
    "model air": chart_row.VALLEJO,
    "model color": chart_row.VALLEJO,
    "mr. color": chart_row.MR_HOBBY,
    "mr.color": chart_row.MR_HOBBY,
    "real colors": chart_row.AK_REAL_COLORS,
    "tamiya": chart_row.TAMIYA_FLAT,
    "testor": chart_row.MODEL_MASTER,
    "vallejo": chart_row.VALLEJO_MODEL_COLOR,
}
STANDARD_SYSTEM_BY_COLUMN = {
    "british standard": "BS",
    "federal standard": "FS",
    "ral": "RAL",
    "rlm": "RLM",
}


class Equivalent(SourceModel):
    brand: str
    code: str


class PackColor(SourceModel):
    code: str
    equivalents: list[Equivalent]


class Pack(SourceModel):
    colors: list[PackColor]


def read_rows(file_name: str, content: bytes) -> list[ChartRow]:
    return [
        ChartRow(
            subject=ChartEntry(LINE_BY_FILE_NAME[file_name], color.code),
            equivalents=[
                ChartEntry(line, cell.code)
                for cell in color.equivalents
                if (line := LINE_BY_COLUMN.get(cell.brand.lower()))
            ],
            standards=[
                standard
                for cell in color.equivalents
                if (system := STANDARD_SYSTEM_BY_COLUMN.get(cell.brand.lower()))
                for standard in parse_standards(f"{system} {cell.code}")
            ],
        )
        for color in parse_json(file_name, content, Pack).colors
    ]
