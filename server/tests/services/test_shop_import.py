import pytest

from tinlet.services.shop_import import ShopImportError, parse_shop_csv

HEADER = "name,country,address,lat,lon\n"
ROW = "Kit Cave,DE,Weg 1,52.5,13.4\n"


def get_problems(text):
    with pytest.raises(ShopImportError) as exception_info:
        parse_shop_csv(text)
    return str(exception_info.value).splitlines()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name;country;address;lat;lon\nKit Cave;DE;Weg 1;52,5;13,4", id="semicolons"),
        pytest.param((HEADER + ROW).replace(",", "\t"), id="tabs"),
        pytest.param((HEADER + ROW).replace("\n", ",,\r\n"), id="empty columns"),
        pytest.param(f"Our shops,,,,\n\n{HEADER},,,,\n{ROW}\n", id="title and empty rows"),
        pytest.param(f"Name,COUNTRY, Address,Latitude,Longitude\n{ROW}", id="header spelling"),
        pytest.param(HEADER + ROW.replace("DE", "germany"), id="country name"),
        pytest.param(HEADER + ROW.replace("DE", "\uff24\uff25"), id="full-width letters"),
        pytest.param(HEADER + ROW.replace("52", "\uff15\uff12"), id="full-width digits"),
        pytest.param(f"Notes,{HEADER}Friendly,{ROW}", id="other column"),
    ],
)
def test_file_variant_gives_the_same_rows(text):
    assert parse_shop_csv(text) == parse_shop_csv(HEADER + ROW)


def test_each_problem_names_its_row_and_cause():
    assert get_problems(f"{HEADER}A,Atlantis,Weg 1,1,1\n\nB,DE,Weg 2,95,1\n") == [
        "row 2: country is 'Atlantis'. Enter an ISO code or English name, such as DE or Germany.",
        "row 4: lat is '95'. Enter a latitude from -90 to 90, such as 52.5163.",
    ]


def test_empty_required_cell_is_reported():
    [problem] = get_problems(HEADER + ROW.replace("52.5", ""))

    assert problem.startswith("row 2: lat is empty.")


def test_decomposed_accent_is_composed():
    [row] = parse_shop_csv(HEADER + ROW.replace("Cave", "Cafe\N{COMBINING ACUTE ACCENT}"))

    assert row.name == "Kit Caf\N{LATIN SMALL LETTER E WITH ACUTE}"


def test_duplicate_row_is_reported():
    assert get_problems(HEADER + ROW + ROW.upper()) == ["row 3: duplicate of row 2"]


def test_unquoted_delimiter_is_reported():
    assert get_problems(f"{HEADER}Kit Cave,DE,Weg 1,52,5,13,4") == [
        "row 2: '13' has no column; quote values that hold the delimiter"
    ]


@pytest.mark.parametrize(
    ("header", "expected_problem"),
    [
        ("country,address,lat,lon", "missing column 'name'"),
        ("name,country,address,lat", "missing column 'lon'"),
        ("name,country,address,lat,lon,fone", "rename column 'fone' to 'phone'"),
        ("name,country,address,lat,lon,latitude", "repeated column 'lat'"),
        ("", "no header row"),
    ],
)
def test_invalid_header_is_reported(header, expected_problem):
    [problem] = get_problems(f"{header}\n{ROW}")

    assert expected_problem in problem
