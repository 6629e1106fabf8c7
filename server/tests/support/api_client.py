from tests.support.payloads import build_suggest_body, draw_t_shirt_photo, encode_image

SMALL_JPEG = encode_image(draw_t_shirt_photo().reduce(8))


def post_photo(client, content=SMALL_JPEG, **options):
    files = {"photo": ("photo.jpg", content, "image/jpeg")}
    return client.post("/v1/analyze", files=files, **options)


def post_suggest(client, body=None, **options):
    return client.post("/v1/suggest", json=body or build_suggest_body(), **options)


def get_error(response):
    return response.status_code, response.json()["code"]
