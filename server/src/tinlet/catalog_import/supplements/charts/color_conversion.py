"""Reads Vallejo's and AMMO's charts as Secuter/ColorConversion transcribes them."""

from tinlet.catalog_import.documents import parse_json
from tinlet.catalog_import.rules.standards import parse_standards
from tinlet.catalog_import.source import SourceModel
from tinlet.catalog_import.supplements.charts import chart_row
from tinlet.catalog_import.supplements.charts.chart_row import ChartEntry, ChartRow

DIRECTORY = "Secuter/ColorConversion/src/data"
MODEL_AIR_FILE_NAME = f"{DIRECTORY}/vallejo-model-air.json"
LINE_BY_FILE_NAME = {
    MODEL_AIR_FILE_NAME: chart_row.VALLEJO_MODEL_AIR,
    f"{DIRECTORY}/vallejo-model-color.json": chart_row.VALLEJO_MODEL_COLOR,
    f"{DIRECTORY}/ammo-mig-atom.json": chart_row.AMMO_ATOM,
}
FILE_NAMES = list(LINE_BY_FILE_NAME)

LINE_BY_COLUMN = {
    "ammo-mig": chart_row.AMMO_ACRYLICS,
    "mr-color": chart_row.MR_HOBBY_COLOR,
    "mr-color-aqueous": chart_row.MR_HOBBY_AQUEOUS,
    "tamiya-flat": chart_row.TAMIYA_FLAT,
    "tamiya-gloss": chart_row.TAMIYA_GLOSS,
    "testors-enamel": chart_row.MODEL_MASTER,
    "vallejo-model-air": chart_row.VALLEJO_MODEL_AIR,
    "vallejo-model-color": chart_row.VALLEJO_MODEL_COLOR,
}
STANDARD_SYSTEM_BY_COLUMN = {
    "ana-standard": "ANA",
    "british-standard": "BS",
    "federal-standard": "FS",
    "ral": "RAL",
    "rlm": "RLM",
}


class Correspondence(SourceModel):
    paint_line: str
    id: str


class ChartColor(SourceModel):
    id: str
    correspondences: list[Correspondence]


def read_rows(file_name: str, content: bytes) -> list[ChartRow]:
    return [
        ChartRow(
            subject=ChartEntry(LINE_BY_FILE_NAME[file_name], color.id),
            equivalents=[
                ChartEntry(LINE_BY_COLUMN[cell.paint_line], cell.id)
                for cell in color.correspondences
                if cell.paint_line in LINE_BY_COLUMN
            ],
            standards=[
                standard
                for cell in color.correspondences
                if (system := STANDARD_SYSTEM_BY_COLUMN.get(cell.paint_line))
                # The file gives RLM 04 as 4.
                for standard in parse_standards(f"{system} {cell.id.zfill(2)}")
            ],
        )
        for color in parse_json(file_name, content, list[ChartColor])
    ]
