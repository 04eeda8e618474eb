"""Loads dev/fixtures/catalog as a catalog source."""

import re
from typing import Any

import yaml

from tinlet.catalog_import.rules.brands import MERGED_ID_BY_SOURCE_ID
from tinlet.catalog_import.rules.codes import get_display_code
from tinlet.catalog_import.rules.ordering import sort_brand_ids
from tinlet.catalog_import.rules.ranges import get_type_id
from tinlet.catalog_import.source import CatalogSource, SourceBrand, SourcePaint, SupplementFiles
from tinlet.catalog_import.supplements import colorack
from tinlet.catalog_import.supplements.charts import color_conversion
from tinlet.catalog_import.supplements.paint_sets import products
from tinlet_testing.settings import REPOSITORY_DIRECTORY

SAMPLE_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "fixtures" / "catalog"
SAMPLE_SOURCE_NAME = "sample"
# Model-labelled files in the formats of the real supplements.
SAMPLE_FILE_BY_SUPPLEMENT = {
    colorack.FILE_NAME: "supplements/names.json",
    color_conversion.MODEL_AIR_FILE_NAME: "supplements/chart.json",
    f"{products.FILE_NAME_PREFIX}ak-interactive.yaml": "supplements/ak-sets.yaml",
    f"{products.FILE_NAME_PREFIX}vallejo.yaml": "supplements/vallejo-sets.yaml",
}


def load_sample_source() -> CatalogSource:
    index = yaml.safe_load((SAMPLE_DIRECTORY / "index.yaml").read_bytes())
    return CatalogSource(
        name=SAMPLE_SOURCE_NAME,
        brands=[_load_brand(brand_id) for brand_id in sort_brand_ids(index["brand_ids"])],
        hex_by_standard=index["hex_by_standard"],
        standards_notice=index["standards_notice"],
        supplements=SupplementFiles(
            {
                name: (SAMPLE_DIRECTORY / path).read_bytes()
                for name, path in SAMPLE_FILE_BY_SUPPLEMENT.items()
            }
        ),
    )


def build_sample_id(brand_id: str, paint: SourcePaint) -> str:
    """Return an id from the source's brand and range, such as `tamiya-acrylics-mini-flat/xf-1`."""
    merged_brand_id = MERGED_ID_BY_SOURCE_ID.get(brand_id, brand_id)
    code_or_name = get_display_code(merged_brand_id, paint) or paint.name
    slug = "-".join(re.findall(r"\w+", code_or_name.lower()))
    return f"{get_type_id(brand_id, paint.range_name)}/{slug}"


def _load_brand(brand_id: str) -> SourceBrand:
    brand = yaml.safe_load((SAMPLE_DIRECTORY / "brands" / f"{brand_id}.yaml").read_bytes())
    paints = [
        _build_paint(brand_id, paint_range, row)
        for paint_range in brand["ranges"]
        for row in paint_range["paints"]
    ]
    return SourceBrand.model_validate({"id": brand_id, "name": brand["name"], "paints": paints})


def _build_paint(brand_id: str, paint_range: dict[str, Any], row: list[Any]) -> SourcePaint:
    code, name, hex_color, *optional_fields = row
    fields = {
        "id": name,
        "product_code": code,
        "name": name,
        "hex": hex_color,
        "range_name": paint_range["name"],
    }
    paint = SourcePaint.model_validate(paint_range["defaults"] | fields | dict(*optional_fields))
    return paint.model_copy(update={"id": build_sample_id(brand_id, paint)})
