"""Maps the source's descriptive fields to vocabulary keys, appearance and catalog section."""

from tinlet.catalog_import.source import SourcePaint
from tinlet.catalog_vocabulary import AppearanceCategory, Binder, CatalogSection

KeyTable = dict[str | None, str]

KEY_BY_FINISH: KeyTable = {
    "Matte": "finish.matte",
    "Satin": "finish.satin",
    "Gloss": "finish.gloss",
}
KEY_BY_EFFECT: KeyTable = {
    "metallic": "effect.metallic",
    "chrome": "effect.chrome",
    "pearl": "effect.pearl",
    "colour-shift": "effect.colorShift",
    "glitter": "effect.glitter",
    "fluorescent": "effect.fluorescent",
    "glow": "effect.glow",
}
KEY_BY_OPACITY: KeyTable = {
    "opaque": "opacity.opaque",
    "semi-opaque": "opacity.semiOpaque",
    "semi-transparent": "opacity.semiTransparent",
    "transparent": "opacity.transparent",
}
KEY_BY_ROLE: KeyTable = {
    "primer": "use.primer",
    "varnish": "use.varnish",
    "medium": "use.medium",
    "cleaner": "use.cleaner",
    "texture": "use.texture",
    "basing": "use.texture",
    "pigment": "use.pigment",
}
KEY_BY_PRODUCT_KIND: KeyTable = {
    "Air": "use.airbrush",
    "Spray": "use.spray",
    "Marker": "use.marker",
    "Wash": "use.wash",
    "Shade": "use.wash",
    "Ink": "use.ink",
    "Glaze": "use.glaze",
    "Contrast": "use.contrast",
    "Dry": "use.drybrush",
    "Dye": "use.dye",
    "Wax": "use.wax",
    "Ceramic Glaze": "use.ceramic",
}
KEY_BY_CONTAINER: KeyTable = {"spray": "use.spray", "marker": "use.marker", "pencil": "use.pencil"}
KEY_BY_MATERIAL: KeyTable = {
    "fabric": "use.fabric",
    "leather": "use.leather",
    "print": "use.print",
    "body": "use.body",
}
# Neither basis is a reading of the paint itself.
KEY_BY_HEX_BASIS: KeyTable = {"estimate": "color.estimated", "standard": "color.estimated"}

METALLIC_EFFECTS = {"metallic", "chrome", "pearl", "colour-shift"}
TRANSPARENT_OPACITIES = {"transparent", "semi-transparent"}
TRANSPARENT_PRODUCT_KINDS = {"Wash", "Shade", "Glaze", "Contrast", "Ink", "Dye"}


def get_attribute_keys(paint: SourcePaint, binder: Binder | None) -> list[str]:
    """Return the keys in display order: binder, finish, effect, opacity, use, color basis."""
    keys = [
        f"binder.{binder}" if binder else None,
        KEY_BY_FINISH.get(paint.finish),
        *map(KEY_BY_EFFECT.get, _get_effects(paint)),
        "opacity.colorless" if paint.is_colorless else KEY_BY_OPACITY.get(_get_opacity(paint)),
        _get_role_key(paint),
        KEY_BY_PRODUCT_KIND.get(paint.product_kind),
        KEY_BY_CONTAINER.get(paint.container),
        KEY_BY_MATERIAL.get(paint.made_for),
        KEY_BY_HEX_BASIS.get(paint.hex_basis),
    ]
    return list(dict.fromkeys(key for key in keys if key))


def get_appearance_category(paint: SourcePaint) -> AppearanceCategory:
    if METALLIC_EFFECTS.intersection(_get_effects(paint)):
        return "metallic"
    opacity = _get_opacity(paint)
    is_transparent_kind = opacity is None and paint.product_kind in TRANSPARENT_PRODUCT_KINDS
    return "transparent" if is_transparent_kind or opacity in TRANSPARENT_OPACITIES else "opaque"


def get_section(paint: SourcePaint) -> CatalogSection:
    if paint.made_for is None:
        return "model"
    return "art" if paint.made_for == "art" else "craft"


def is_discontinued(paint: SourcePaint) -> bool:
    # The source suspects every paint that it no longer finds on sale. A successor confirms that.
    if paint.status == "suspected-discontinued":
        return paint.superseded_by is not None
    return paint.status == "discontinued"


def _get_effects(paint: SourcePaint) -> tuple[str, ...]:
    if paint.finish == "Metallic" and not paint.effects:
        return ("metallic",)
    return paint.effects


def _get_opacity(paint: SourcePaint) -> str | None:
    is_described_as_transparent = paint.product_kind == "Transparent" or "Translucent" in paint.name
    return paint.opacity or ("transparent" if is_described_as_transparent else None)


def _get_role_key(paint: SourcePaint) -> str | None:
    if paint.role in {"medium", "cleaner"} and "thinner" in paint.name.lower():
        return "use.thinner"
    return KEY_BY_ROLE.get(paint.role)
