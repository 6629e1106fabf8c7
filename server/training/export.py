"""Exports the three trained networks as one ONNX model with two stages."""

from io import BytesIO
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, compose, helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from app.vision.framing import CLOSE_UP_SIZE, SCENE_SIZE
from app.vision.model import OUTPUT_NAMES, PRIOR_MASK_SIZE
from training.network import GarmentNetwork, normalize_images
from training.refiner import EdgeRefiner

OPSET_VERSION = 17
INPUT_NAMES = ("image", "prior_mask")
PRIOR_MASK_WEIGHT = 0.35
# Alone, the refiner follows stripes and prints near the outline, which makes it jagged.
REFINER_WEIGHT = 0.55


def upsample_to_close_up(masks: Tensor) -> Tensor:
    upsampled: Tensor = functional.interpolate(masks, size=CLOSE_UP_SIZE, mode="bilinear")
    return upsampled


class SceneStage(nn.Module):
    def __init__(self, network: GarmentNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        mask_logits, type_logits, color_logits, _ = self.network(normalize_images(image[None]))
        return mask_logits[0, 0], type_logits[0], color_logits[0]


class CloseUpStage(nn.Module):
    """Averages the masks of the image, its mirror image and the scene, then refines the edge."""

    def __init__(self, network: GarmentNetwork, refiner: EdgeRefiner) -> None:
        super().__init__()
        self.network = network
        self.refiner = refiner

    def forward(self, image: Tensor, prior_mask: Tensor) -> tuple[Tensor, ...]:
        images = normalize_images(image[None])
        half_images = functional.avg_pool2d(images, 2)
        prediction = self.network(torch.cat([half_images, half_images.flip(3)]))
        masks = prediction.mask_logits.sigmoid()
        own_mask = (masks[:1] + masks[1:].flip(3)) / 2
        coarse_mask = torch.lerp(own_mask, prior_mask[None, None], PRIOR_MASK_WEIGHT)
        coarse_logits = upsample_to_close_up(coarse_mask.logit(eps=1e-4))
        refined_logits = self.refiner(images, upsample_to_close_up(coarse_mask))
        mask_logits = torch.lerp(coarse_logits, refined_logits, REFINER_WEIGHT)
        return mask_logits[0, 0], prediction.type_logits.mean(0), prediction.color_logits.mean(0)


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file size. ONNX Runtime folds the casts back to float32 when it loads the model."""
    for weight in graph.initializer:
        if weight.data_type == TensorProto.FLOAT and len(weight.dims) > 1:
            name, stored_name = weight.name, f"{weight.name}_float16"
            values = numpy_helper.to_array(weight).astype(np.float16)
            weight.CopyFrom(numpy_helper.from_array(values, stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=TensorProto.FLOAT)
            graph.node.insert(0, cast)


def trace_branch(stage: nn.Module, inputs: tuple[Tensor, ...], prefix: str) -> onnx.GraphProto:
    """Trace `stage` as a branch of an `If` node, which reads its inputs from the outer graph."""
    buffer = BytesIO()
    torch.onnx.export(
        stage.eval(),
        inputs,
        buffer,
        input_names=INPUT_NAMES[: len(inputs)],
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    graph = onnx.load_from_string(buffer.getvalue()).graph
    store_weights_as_float16(graph)
    graph = compose.add_prefix_graph(graph, prefix, rename_inputs=False)
    del graph.input[:]
    return graph


def export_model(
    scene_network: GarmentNetwork,
    close_up_network: GarmentNetwork,
    refiner: EdgeRefiner,
    model_path: Path,
) -> None:
    scene_inputs = (torch.zeros(SCENE_SIZE, SCENE_SIZE, 3, dtype=torch.uint8),)
    close_up_inputs = (
        torch.zeros(CLOSE_UP_SIZE, CLOSE_UP_SIZE, 3, dtype=torch.uint8),
        torch.zeros(PRIOR_MASK_SIZE, PRIOR_MASK_SIZE),
    )
    close_up_stage = CloseUpStage(close_up_network, refiner)
    stage_selector = helper.make_node(
        "If",
        ["is_close_up"],
        OUTPUT_NAMES,
        then_branch=trace_branch(close_up_stage, close_up_inputs, "close_up/"),
        else_branch=trace_branch(SceneStage(scene_network), scene_inputs, "scene/"),
    )
    declare_tensor = helper.make_tensor_value_info
    graph = helper.make_graph(
        [stage_selector],
        "garment_model",
        inputs=[
            declare_tensor("is_close_up", TensorProto.BOOL, []),
            declare_tensor("image", TensorProto.UINT8, ["size", "size", 3]),
            declare_tensor("prior_mask", TensorProto.FLOAT, [PRIOR_MASK_SIZE, PRIOR_MASK_SIZE]),
        ],
        outputs=[
            declare_tensor("mask_logits", TensorProto.FLOAT, ["mask_size", "mask_size"]),
            declare_tensor("type_logits", TensorProto.FLOAT, ["type_count"]),
            declare_tensor("color_logits", TensorProto.FLOAT, ["color_count"]),
        ],
    )
    opsets = [helper.make_opsetid("", OPSET_VERSION)]
    onnx.save(helper.make_model_gen_version(graph, opset_imports=opsets), model_path)
