"""Factories of catalog sources that have boxed products."""

from dataclasses import replace

import yaml

from tests.catalog_sources import build_source, build_source_paint
from tinlet.catalog_import.source import SupplementFiles
from tinlet.catalog_import.supplements.paint_sets import entry_rules, products

BLUE = build_source_paint("blue", product_code="71.001")
RED = build_source_paint("red", product_code="71.002")


def build_product(*entries, product_id="box", **fields):
    """Return a box of BLUE, RED and entries."""
    contents = [{"code": "71.001"}, {"code": "71.002"}, *entries]
    return {"id": product_id, "name": "Box", "contents": contents, **fields}


def build_source_with_products(*boxes, paints=(), rules=None):
    document_by_name = {
        f"{products.FILE_NAME_PREFIX}vallejo.yaml": {"manufacturer": "vallejo", "products": boxes},
        entry_rules.FILE_NAME: rules or {},
    }
    supplements = SupplementFiles(
        {name: yaml.safe_dump(document).encode() for name, document in document_by_name.items()}
    )
    return replace(build_source(BLUE, RED, *paints, brand_id="vallejo"), supplements=supplements)
